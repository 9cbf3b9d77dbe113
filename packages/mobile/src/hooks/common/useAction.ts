// Runs what a control does: one run at a time, with a failure shown as a toast.
import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../helpers/errors';
import type { Confirmation } from '../../platform/Platform';

export interface Action<Parameters extends unknown[] = []> {
  run(...parameters: Parameters): Promise<void>;
  isPending: boolean;
}

export function useAction<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>
): Action<Parameters> {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap before the next render.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await operation(...parameters);
    } catch (error) {
      showToast({ tone: 'error', text: getErrorMessage(error) });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}

/** An action that runs only after the user accepts `confirmation`. */
export function useConfirmedAction(
  confirmation: Confirmation,
  operation: () => Promise<unknown>
): Action {
  const { platform } = useServices();
  return useAction(async () => {
    if (await platform.showConfirmation(confirmation)) {
      await operation();
    }
  });
}
