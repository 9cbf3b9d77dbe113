// What only a fleet's owner manages: the invitation and the members.
import type { FleetMember, PinResponse } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { Platform } from '../../platform/Platform';
import type { FleetStore } from '../../stores/fleetStore';
import { ApiError, has4xxStatus } from '../api/ApiError';
import { runInBackground } from '../api/backgroundTask';
import * as fleetApi from '../api/fleetApi';
import type { FleetMembership, FleetSession } from './FleetMembership';
import {
  loadInvitation,
  saveInvitation,
  type FleetInvitation,
} from './invitationStorage';

type PinChangeRequest = (
  session: FleetSession,
  invitation: FleetInvitation | null
) => Promise<PinResponse>;

export interface CheckedInvitation extends FleetInvitation {
  /** False if the server did not answer the check. */
  isChecked: boolean;
}

export class FleetOwnerService {
  /** Overlapping PIN changes or checks could store the older of two PINs. */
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

  /** Asks the server whether the stored token and PIN still work. */
  checkInvitation(): Promise<CheckedInvitation | null> {
    return this.enqueueTask(async () => {
      const invitation = await this.getInvitation();
      if (!invitation) {
        return null;
      }
      try {
        return { ...(await this.updateValidity(invitation)), isChecked: true };
      } catch (error) {
        if (error instanceof ApiError) {
          return { ...invitation, isChecked: false };
        }
        throw error;
      }
    });
  }

  async shareInvitation(): Promise<void> {
    const invitation = await this.checkInvitation();
    const { fleet } = this.fleetStore.getState();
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

  /** Regenerates the token too if this phone lacks the current one. */
  regeneratePin(): Promise<void> {
    return this.enqueuePinChange(({ client, fleetId }, invitation) =>
      fleetApi.regeneratePin(client, fleetId, {
        regenerateFleetToken: invitation === null,
        knownFleetToken: invitation?.fleetToken,
      })
    );
  }

  listMembers(): Promise<FleetMember[]> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.listMembers(client, fleetId)
    );
  }

  /** The server also replaces the PIN, so the old invitation stops working. */
  async removeMember(userId: string): Promise<void> {
    await this.enqueuePinChange(({ client, fleetId }) =>
      fleetApi.removeMember(client, fleetId, userId)
    );
    runInBackground(this.membership.refreshFleet());
  }

  private async updateValidity({
    fleetId,
    fleetToken,
    pin,
  }: FleetInvitation): Promise<FleetInvitation> {
    const isValid = await this.membership.runInFleet(({ client }) =>
      fleetApi.isInvitationValid(client, fleetId, { fleetToken, pin })
    );
    const invitation = { fleetId, fleetToken, pin, mayBeOutdated: !isValid };
    await saveInvitation(this.platform.secureStore, invitation);
    return invitation;
  }

  private enqueuePinChange(sendRequest: PinChangeRequest): Promise<void> {
    return this.enqueueTask(() =>
      this.membership.runInFleet(session =>
        this.changePin(session, sendRequest)
      )
    );
  }

  private async changePin(
    session: FleetSession,
    sendRequest: PinChangeRequest
  ): Promise<void> {
    const { secureStore } = this.platform;
    const { fleetId } = session;
    // A network error does not say whether the request arrived. This read-only
    // request fails first when the phone is offline, so the PIN stays valid.
    await fleetApi.findFleet(session.client);
    const previous = await loadInvitation(secureStore, fleetId);
    if (previous) {
      // Stays set if the response is lost or the process is killed.
      await saveInvitation(secureStore, { ...previous, mayBeOutdated: true });
    }
    const response = await sendRequest(session, previous).catch(async error => {
      // Only a 4xx proves that the server changed nothing.
      if (previous && has4xxStatus(error)) {
        await saveInvitation(secureStore, previous);
      }
      throw error;
    });
    const { pin, fleetToken = previous?.fleetToken } = response;
    if (fleetToken) {
      const invitation = { fleetId, fleetToken, pin, mayBeOutdated: false };
      await saveInvitation(secureStore, invitation);
    }
  }
}
