// The state of a queued upload, in the user's words.
import { formatCount, formatNumber } from '../../helpers/formatNumber';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import type { UploadQueueItem } from '../../stores/uploadQueueStore';

export function describeUploadStatus(item: UploadQueueItem): string {
  switch (item.status) {
    case 'queued':
      return 'Waiting to upload.';
    case 'uploading':
      return `Uploading: ${formatNumber(item.processedReadingCount)} of ${formatCount(item.readingCount, 'reading')}.`;
    case 'awaitingRetry':
      return `Queued. The last try failed, and the next is at ${formatTimeWithSeconds(item.nextAttemptAt ?? 0)}.`;
    case 'awaitingSignIn':
      return 'Sign in again to finish this upload.';
    case 'failed':
      return `Upload stopped. ${item.errorMessage}`;
  }
}
