// Progress and cancellation, which import and export have in common.

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Reaches the caller after the transfer has removed what it had written. */
export class TransferCancelledError extends Error {
  constructor() {
    super('The transfer was cancelled through its AbortSignal.');
  }
}

/** React Native's AbortSignal has no throwIfAborted. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new TransferCancelledError();
  }
}

/**
 * Wraps `onProgress` so that it is called once per whole percent, up to 99%.
 * Each call renders a screen, and a large transfer has thousands of chunks.
 */
export function throttleProgress(
  onProgress: TransferOptions['onProgress']
): TransferOptions['onProgress'] {
  let reportedPercent = -1;
  return fraction => {
    const percent = Math.min(Math.floor(fraction * 100), 99);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };
}
