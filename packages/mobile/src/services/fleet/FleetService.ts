// Creating, joining, leaving and deleting a fleet.
import type { CreateFleetRequest, JoinFleetRequest } from '@wavetrail/shared';

import type { SessionManager } from '../account/SessionManager';
import { hasErrorCode } from '../api/ApiError';
import { runInBackground } from '../api/backgroundTask';
import * as fleetApi from '../api/fleetApi';
import { listFleetSurveys } from '../api/fleetUploadApi';
import type { ServiceContext } from '../ServiceContext';
import { clearFleetUploadTimes } from '../upload/queuedUploads';
import type { FleetMembership } from './FleetMembership';
import { saveInvitation } from './invitationStorage';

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
      .catch(error => this.handleRefusal(error));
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
      .catch(error => this.handleRefusal(error));
    this.membership.setFleet(fleet);
  }

  /** The user's uploads stay with the fleet. */
  async leaveFleet(): Promise<void> {
    await this.membership.runInFleet(({ client, fleetId, userId }) =>
      fleetApi.leaveFleet(client, fleetId, userId)
    );
    this.membership.setFleet(null);
  }

  deleteFleet(): Promise<void> {
    return this.membership.runInFleet(async ({ client, fleetId }) => {
      const surveys = await listFleetSurveys(client, fleetId);
      const surveyIds = surveys.map(survey => survey.id);
      await fleetApi.deleteFleet(client, fleetId);
      this.membership.setFleet(null);
      await this.context.database.runTransaction(transaction =>
        clearFleetUploadTimes(transaction, surveyIds)
      );
      this.context.events.emit('surveysChanged');
    });
  }

  /** Records what a refused create or join reveals, and rethrows `error`. */
  private handleRefusal(error: unknown): never {
    if (hasErrorCode(error, 'joinLocked') && error.retryAfterSec !== null) {
      const nowMs = this.context.platform.clock.getTimeMs();
      this.membership.setJoinLock(nowMs + error.retryAfterSec * 1000);
    }
    // Another phone joined, or an earlier attempt timed out after its commit.
    if (hasErrorCode(error, 'alreadyInFleet')) {
      runInBackground(this.refreshFleet());
    }
    throw error;
  }
}
