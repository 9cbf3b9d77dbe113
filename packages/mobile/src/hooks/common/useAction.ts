// Runs what a control does: one run at a time, with a failure shown as a toast.
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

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
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { mutateAsync, isPending } = useMutation({
    mutationKey,
    mutationFn: (parameters: Parameters) => operation(...parameters),
  });

  async function run(...parameters: Parameters): Promise<void> {
    // `isPending` is still false for a second tap before the next render.
    if (queryClient.isMutating({ mutationKey }) > 0) {
      return;
    }
    try {
      await mutateAsync(parameters);
    } catch (error) {
      showToast({ tone: 'error', text: getErrorMessage(error) });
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
