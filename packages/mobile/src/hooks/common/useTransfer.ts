// Runs an import or export, with its progress and cancellation.
import { useEffect, useRef, useState } from 'react';

import {
  TransferCancelledError,
  type TransferOptions,
} from '../../services/surveyFile/transfer';

export interface Transfer {
  /** 0 to 1, or null while nothing is running. */
  fraction: number | null;
  /** Resolves without an error if the user cancels. */
  runTransfer(
    operation: (options: TransferOptions) => Promise<void>
  ): Promise<void>;
  cancelTransfer(): void;
}

export function useTransfer(): Transfer {
  const [fraction, setFraction] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  // After unmounting, nothing could show the transfer's progress or cancel it.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    fraction,
    async runTransfer(operation) {
      abortControllerRef.current = new AbortController();
      setFraction(0);
      try {
        await operation({
          signal: abortControllerRef.current.signal,
          // Whole percents limit the number of renders to 100.
          onProgress: progress => setFraction(Math.floor(progress * 100) / 100),
        });
      } catch (error) {
        if (!(error instanceof TransferCancelledError)) {
          throw error;
        }
      } finally {
        setFraction(null);
      }
    },
    cancelTransfer: () => abortControllerRef.current?.abort(),
  };
}
