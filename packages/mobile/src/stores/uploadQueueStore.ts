// The state of each unfinished fleet upload. SQLite holds the queue itself.
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `failed` follows a permanent error: only the user starts it again. */
type UploadStatus =
  'queued' | 'uploading' | 'awaitingRetry' | 'awaitingSignIn' | 'failed';

export interface UploadQueueItem {
  surveyId: string;
  surveyName: string;
  status: UploadStatus;
  /** How many of the survey's `readingCount` have been sent or left out. */
  processedReadingCount: number;
  readingCount: number;
  /** Set when the status is `awaitingRetry` or `failed`. */
  errorMessage: string | null;
  /** Epoch milliseconds. Set when the status is `awaitingRetry`. */
  nextAttemptAt: number | null;
  /** True if the last attempt failed and another could succeed. */
  canRetry: boolean;
}

export type UploadQueueStore = StoreApi<{ items: UploadQueueItem[] }>;

export function createUploadQueueStore(): UploadQueueStore {
  return createStore(() => ({ items: [] as UploadQueueItem[] }));
}
