// What only a fleet's owner manages: the invitation and the members.
import type { FleetMember, PinResponse } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { Platform } from '../../platform/Platform';
import type { FleetStore } from '../../stores/fleetStore';
import { ApiError } from '../api/ApiError';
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

/** Only a 4xx proves that the server changed nothing. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500
  );
}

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
    const previous = await loadInvitation(secureStore, fleetId);
    if (previous) {
      // Stays set if the response is lost or the process is killed.
      await saveInvitation(secureStore, { ...previous, mayBeOutdated: true });
    }
    const response = await sendRequest(session, previous).catch(async error => {
      if (previous && isRefusal(error)) {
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
