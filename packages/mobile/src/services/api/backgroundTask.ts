// Handles the failure of work that no screen waits for.
import { ApiError } from './ApiError';

/**
 * Use only for work that the next launch, reconnection or return to the
 * foreground repeats. An ApiError is routine offline, so it is not logged.
 */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof ApiError)) {
      console.warn('A background task failed.', error);
    }
  });
}
