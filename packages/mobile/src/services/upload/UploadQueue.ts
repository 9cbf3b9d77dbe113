// The durable queue of fleet uploads, and its state for the screens.
import { least } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type {
  UploadQueueItem,
  UploadQueueStore,
} from '../../stores/uploadQueueStore';
import type { SessionManager } from '../account/SessionManager';
import { runInBackground } from '../api/backgroundTask';
import type { Transaction } from '../database/transaction';
import type { FleetMembership } from '../fleet/FleetMembership';
import type { ServiceContext } from '../ServiceContext';
import { advanceUpload, failUpload, handleUploadError } from './advanceUpload';
import {
  clearUploadFailure,
  deleteUpload,
  deleteUploadsOfOtherUsers,
  insertUpload,
  listUploads,
  type QueuedUpload,
} from './queuedUploads';
import { QueueWorker } from './QueueWorker';

/** Prefers fewer retries, so that one failing upload does not block the rest. */
function selectNextUpload(uploads: QueuedUpload[]): QueuedUpload | undefined {
  const pendingUploads = uploads.filter(upload => !upload.failureMessage);
  return least(pendingUploads, upload => upload.retryCount);
}

export class UploadQueue {
  private readonly enqueueStep = createSerialQueue();
  private readonly worker: QueueWorker;

  constructor(
    private readonly context: ServiceContext,
    private readonly sessionManager: SessionManager,
    private readonly membership: FleetMembership,
    private readonly store: UploadQueueStore
  ) {
    this.worker = new QueueWorker(
      context.platform.clock,
      () => this.enqueueStep(() => this.processStep()),
      () => runInBackground(this.publishItems())
    );
  }

  /** Resolves once the upload is stored. Works offline. */
  async enqueueUpload(surveyId: string): Promise<void> {
    const userId = this.sessionManager.getUserId();
    const fleetId = this.membership.getFleetId();
    if (userId === null || fleetId === null) {
      throw new UserFacingError('Create or join a fleet to upload surveys.');
    }
    await this.commitAndDrain(transaction =>
      insertUpload(transaction, { surveyId, userId, fleetId })
    );
  }

  /** Retries at once, during a backoff delay or after a permanent error. */
  retryUpload(surveyId: string): Promise<void> {
    return this.commitAndDrain(transaction =>
      clearUploadFailure(transaction, surveyId)
    );
  }

  /** The readings that were sent already stay in the fleet until withdrawn. */
  async cancelUpload(surveyId: string): Promise<void> {
    await this.context.database.runTransaction(transaction =>
      deleteUpload(transaction, surveyId)
    );
    await this.publishItems();
  }

  /** Runs `task` after the request in flight, if any, and before the next. */
  runBetweenSteps(task: () => Promise<void>): Promise<void> {
    return this.enqueueStep(task);
  }

  /** Drops the uploads of other accounts and sends the rest. */
  resumeUploads(): Promise<void> {
    const userId = this.sessionManager.getUserId();
    return this.commitAndDrain(transaction =>
      deleteUploadsOfOtherUsers(transaction, userId)
    );
  }

  clearUploads(): Promise<void> {
    return this.commitAndDrain(transaction =>
      deleteUploadsOfOtherUsers(transaction, null)
    );
  }

  /** Reloads the store from the database. */
  async publishItems(): Promise<void> {
    const uploads = await listUploads(
      this.context.database,
      this.sessionManager.getUserId()
    );
    const nextUpload = selectNextUpload(uploads);
    this.store.setState({
      items: uploads.map(upload =>
        this.createItem(upload, upload === nextUpload)
      ),
    });
  }

  private async commitAndDrain(
    operation: (transaction: Transaction) => Promise<void>
  ): Promise<void> {
    await this.context.database.runTransaction(operation);
    this.worker.drainNow();
    await this.publishItems();
  }

  private async processStep(): Promise<boolean> {
    const { context, membership } = this;
    const { client, userId } = await this.sessionManager.requireSession();
    const upload = selectNextUpload(
      await listUploads(context.database, userId)
    );
    await this.publishItems();
    if (!upload) {
      return false;
    }
    if (upload.fleetId === membership.getFleetId()) {
      await membership
        .runInFleet(() => advanceUpload(context, client, upload))
        .catch(error => handleUploadError(context, upload, error));
    } else {
      await failUpload(
        context,
        upload,
        'You are no longer in the fleet that this upload was for.'
      );
    }
    return true;
  }

  private createItem(upload: QueuedUpload, isNext: boolean): UploadQueueItem {
    const item = {
      surveyId: upload.surveyId,
      surveyName: upload.name,
      processedReadingCount: upload.processedReadingCount,
      readingCount: upload.readingCount,
      errorMessage: upload.failureMessage,
      nextAttemptAt: null,
      canRetry: false,
    };
    if (upload.failureMessage) {
      const canRetry =
        upload.fleetId === this.membership.getFleetId() &&
        upload.processedReadingCount < upload.readingCount;
      return { ...item, status: 'failed', canRetry };
    }
    if (!this.sessionManager.isSignedIn()) {
      return { ...item, status: 'awaitingSignIn' };
    }
    if (this.worker.scheduledRetry) {
      return {
        ...item,
        ...this.worker.scheduledRetry,
        status: 'awaitingRetry',
        canRetry: true,
      };
    }
    return { ...item, status: isNext ? 'uploading' : 'queued' };
  }
}
