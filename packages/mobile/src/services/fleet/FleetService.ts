// Creating, joining, leaving and deleting a fleet, its totals, and the uploads
// that remain after leaving.
import type {
  AccountUpload,
  CreateFleetRequest,
  FleetTotals,
  FleetUploader,
  JoinFleetRequest,
  MemberRemovalRequest,
} from '@wavetrail/shared';

import type { SessionManager } from '../account/SessionManager';
import { hasErrorCode } from '../api/ApiError';
import { runInBackground } from '../api/backgroundTask';
import * as fleetApi from '../api/fleetApi';
import {
  deleteAccountUploads,
  listAccountUploads,
} from '../api/fleetUploadApi';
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

  getTotals(): Promise<FleetTotals> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.fetchFleetTotals(client, fleetId)
    );
  }

  /** Includes former members whose uploads remain. */
  listUploaders(): Promise<FleetUploader[]> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.listUploaders(client, fleetId)
    );
  }

  async leaveFleet(
    request: MemberRemovalRequest = { withdrawUploads: false }
  ): Promise<void> {
    await this.membership.runInFleet(({ client, fleetId, userId }) =>
      fleetApi.leaveFleet(client, fleetId, userId, request)
    );
    this.membership.setFleet(null);
  }

  async deleteFleet(): Promise<void> {
    await this.membership.runInFleet(({ client, fleetId }) =>
      fleetApi.deleteFleet(client, fleetId)
    );
    this.membership.setFleet(null);
  }

  /** Lists the user's uploads in every fleet but their current one. */
  async listFormerUploads(): Promise<AccountUpload[]> {
    const { client } = await this.sessionManager.requireSession();
    const uploads = await listAccountUploads(client);
    return uploads.filter(
      ({ fleet }) => fleet.id !== this.membership.getFleetId()
    );
  }

  /** Withdraws the upload of `surveyId` from a former fleet, or all uploads. */
  async withdrawFormerUploads(
    fleetId: string,
    surveyId?: string
  ): Promise<void> {
    const { client } = await this.sessionManager.requireSession();
    await deleteAccountUploads(client, fleetId, surveyId);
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
