// What only a fleet's owner manages: the invitation and the members.
import type { FleetMember, PinResponse } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { Platform } from '../../platform/Platform';
import type { FleetStore } from '../../stores/fleetStore';
import { isTransientError } from '../api/ApiError';
import * as fleetApi from '../api/fleetApi';
import type { FleetMembership, FleetSession } from './FleetMembership';
import {
  loadInvitation,
  saveInvitation,
  type FleetInvitation,
} from './invitationStorage';

export class FleetOwnerService {
  /** Overlapping PIN changes could store the older of the two PINs. */
  private readonly enqueueTask = createSerialQueue();

  constructor(
    private readonly platform: Platform,
    private readonly membership: FleetMembership,
    private readonly fleetStore: FleetStore
  ) {}

  /** Works offline. Null if this phone did not create or regenerate it. */
  getInvitation(): Promise<FleetInvitation | null> {
    return loadInvitation(
      this.platform.secureStore,
      this.membership.getFleetId()
    );
  }

  async shareInvitation(): Promise<void> {
    const { fleet } = this.fleetStore.getState();
    const invitation = await this.getInvitation();
    if (!fleet || !invitation || invitation.mayBeOutdated) {
      throw new UserFacingError(
        'Regenerate the PIN, then share the invitation.'
      );
    }
    await this.platform.shareSheet.shareText(
      [
        `Join my fleet “${fleet.name}” in Wavetrail. Sign in, open the Fleet tab, choose Join and enter:`,
        `Token: ${invitation.fleetToken}`,
        `PIN: ${invitation.pin}`,
      ].join('\n')
    );
  }

  /** Regenerates the token too if this phone does not hold it. */
  regeneratePin(): Promise<void> {
    return this.replacePin(({ client, fleetId }, invitation) =>
      fleetApi.regeneratePin(client, fleetId, {
        regenerateFleetToken: invitation === null,
      })
    );
  }

  listMembers(): Promise<FleetMember[]> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.listMembers(client, fleetId)
    );
  }

  /** The server also regenerates the PIN, so the old invitation stops working. */
  removeMember(userId: string): Promise<void> {
    return this.replacePin(({ client, fleetId }) =>
      fleetApi.removeMember(client, fleetId, userId)
    );
  }

  private replacePin(
    sendRequest: (
      session: FleetSession,
      invitation: FleetInvitation | null
    ) => Promise<PinResponse>
  ): Promise<void> {
    const { secureStore } = this.platform;
    const updateInvitation = async (session: FleetSession): Promise<void> => {
      const { fleetId } = session;
      const previous = await loadInvitation(secureStore, fleetId);
      try {
        const { pin, fleetToken = previous?.fleetToken } = await sendRequest(
          session,
          previous
        );
        if (fleetToken) {
          const invitation = { fleetId, fleetToken, pin, mayBeOutdated: false };
          await saveInvitation(secureStore, invitation);
        }
      } catch (error) {
        if (previous && isTransientError(error)) {
          await saveInvitation(secureStore, {
            ...previous,
            mayBeOutdated: true,
          });
        }
        throw error;
      }
    };
    return this.enqueueTask(() => this.membership.runInFleet(updateInvitation));
  }
}
