// The surveys that a crash left unfinished.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Survey } from '../models/survey';

interface RecoveryState {
  /** Each awaits the user's choice of Recover or Discard. Newest first. */
  interruptedSurveys: Survey[];
}

export type RecoveryStore = StoreApi<RecoveryState>;

export function createRecoveryStore(): RecoveryStore {
  return createStore<RecoveryState>(() => ({ interruptedSurveys: [] }));
}
