// Creating, joining, leaving and deleting a fleet.
import type { CreateFleetRequest, JoinFleetRequest } from '@wavetrail/shared';

import type { SessionManager } from '../account/SessionManager';
import { hasErrorCode } from '../api/ApiError';
import { runInBackground } from '../api/backgroundTask';
import * as fleetApi from '../api/fleetApi';
import type { ServiceContext } from '../ServiceContext';
import type { FleetMembership } from './FleetMembership';
import { saveInvitation } from './invitationStorage';

/** Returns the seconds for which `error` says that joining is locked, if any. */
export function getJoinLockDurationSec(error: unknown): number | null {
  return hasErrorCode(error, 'joinLocked') ||
    hasErrorCode(error, 'invalidInvitation')
    ? error.retryAfterSec
    : null;
}

export class FleetService {
  constructor(
    private readonly context: ServiceContext,
    private readonly sessionManager: SessionManager,
    private readonly membership: FleetMembership
  ) {}

  refreshFleet(): Promise<void> {
    return this.membership.refreshFleet();
  }

  async createFleet(request: CreateFleetRequest): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    const { fleet, fleetToken, pin } = await fleetApi
      .createFleet(client, request)
      .catch(error => this.handleMembershipError(error));
    await saveInvitation(this.context.platform.secureStore, {
      fleetId: fleet.id,
      fleetToken,
      pin,
      mayBeOutdated: false,
    });
    this.membership.setFleet(fleet);
  }

  async joinFleet(request: JoinFleetRequest): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    const fleet = await fleetApi
      .joinFleet(client, request)
      .catch(error => this.handleMembershipError(error));
    this.membership.setFleet(fleet);
  }

  /** The user's uploads stay with the fleet. */
  async leaveFleet(): Promise<void> {
    await this.membership.runInFleet(({ client, fleetId, userId }) =>
      fleetApi.leaveFleet(client, fleetId, userId)
    );
    this.membership.setFleet(null);
  }

  async deleteFleet(): Promise<void> {
    await this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.deleteFleet(client, fleetId)
    );
    this.membership.setFleet(null);
  }

  /** Stores what a failed create or join reveals, and rethrows `error`. */
  private handleMembershipError(error: unknown): never {
    const lockDurationSec = getJoinLockDurationSec(error);
    if (lockDurationSec !== null) {
      const nowMs = this.context.platform.clock.getTimeMs();
      this.membership.setJoinLock(nowMs + lockDurationSec * 1000);
    }
    // Another phone joined, or an earlier attempt timed out after its commit.
    if (hasErrorCode(error, 'alreadyInFleet')) {
      runInBackground(this.refreshFleet());
    }
    throw error;
  }
}
