// Sends the readings in the community queue as aggregates, each exactly once.
import { startOfDay } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import { UserFacingError } from '../../helpers/errors';
import { isInExclusionZone } from '../../models/exclusionZone';
import type { SessionManager } from '../account/SessionManager';
import { isPermanentError } from '../api/ApiError';
import { sendCommunityBatch } from '../api/communityApi';
import type { Transaction } from '../database/transaction';
import type { ServiceContext } from '../ServiceContext';
import {
  assignBatchId,
  clearCommunityQueue,
  deleteBatch,
  findPendingBatchId,
  listContributableReadings,
  type CellularReading,
} from './communityBatches';
import { buildCommunityCells, selectBatchReadings } from './communityCells';
import { listExclusionZones } from './exclusionZones';
import { QueueWorker } from './QueueWorker';

/** Keeps the grouping of one batch short on the JavaScript thread. */
const MAX_BATCH_READING_COUNT = 500;

interface Batch {
  batchId: string;
  readings: CellularReading[];
}

export class CommunityContributor {
  private readonly worker: QueueWorker;
  private lastCheckedDayStartMs: number | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly sessionManager: SessionManager
  ) {
    this.worker = new QueueWorker(context.platform.clock, () =>
      this.sendNextBatch()
    );
  }

  /** Turning contribution off also empties its queue. */
  async setContributionEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && this.sessionManager.getUserId() === null) {
      throw new UserFacingError('Sign in to contribute to the community map.');
    }
    this.context.settingsStore.setState({
      isCommunityContributionEnabled: isEnabled,
    });
    await this.resumeContribution();
  }

  /** Sends what is due at once, or empties the queue if contribution is off. */
  async resumeContribution(): Promise<void> {
    if (this.isEnabled()) {
      this.worker.drainNow();
    } else {
      await this.clearQueue();
    }
  }

  /** Sends the due readings, after any backoff delay has elapsed. */
  sendDueReadings(): void {
    this.worker.drainWhenDue();
  }

  /** A background survey becomes due when its day ends, with no event. */
  checkForNewDay(): void {
    const dayStartMs = this.getTodayStartMs();
    if (dayStartMs !== this.lastCheckedDayStartMs) {
      this.lastCheckedDayStartMs = dayStartMs;
      this.sendDueReadings();
    }
  }

  clearQueue(): Promise<void> {
    return this.context.database.runTransaction(clearCommunityQueue);
  }

  private isEnabled(): boolean {
    return this.context.settingsStore.getState().isCommunityContributionEnabled;
  }

  private getTodayStartMs(): number {
    return startOfDay(this.context.platform.clock.getTimeMs()).getTime();
  }

  private async sendNextBatch(): Promise<boolean> {
    if (!this.isEnabled()) {
      return false;
    }
    const { database, events } = this.context;
    const { client } = await this.sessionManager.requireSession();
    // One transaction, so that a zone cannot be deleted between the two reads.
    const { batch, zones } = await database.runTransaction(
      async transaction => ({
        batch: await this.claimBatch(transaction),
        zones: await listExclusionZones(transaction),
      })
    );
    if (batch === null) {
      return false;
    }
    const { batchId, readings } = batch;
    const heatCells = buildCommunityCells(
      readings.filter(reading => !isInExclusionZone(reading, zones))
    );
    // The user can have opted out during the transaction.
    if (heatCells.length > 0 && this.isEnabled()) {
      await sendCommunityBatch(client, { batchId, heatCells }).catch(error => {
        // A rejected batch is dropped, or it would block every later one.
        if (!isPermanentError(error)) {
          throw error;
        }
      });
    }
    await database.runTransaction(transaction =>
      deleteBatch(transaction, batchId)
    );
    events.emit('heatChanged');
    return true;
  }

  /**
   * Returns the unconfirmed batch, or else a new one. A batch never gains a
   * reading, since the server may have committed its id already.
   */
  private async claimBatch(transaction: Transaction): Promise<Batch | null> {
    const pendingBatchId = await findPendingBatchId(transaction);
    const dueReadings = await listContributableReadings(
      transaction,
      pendingBatchId,
      this.getTodayStartMs(),
      MAX_BATCH_READING_COUNT
    );
    if (pendingBatchId !== null) {
      return { batchId: pendingBatchId, readings: dueReadings };
    }
    if (dueReadings.length === 0) {
      return null;
    }
    const batchId = createUuid();
    const readings = selectBatchReadings(dueReadings);
    await assignBatchId(
      transaction,
      batchId,
      readings.map(reading => reading.id)
    );
    return { batchId, readings };
  }
}
