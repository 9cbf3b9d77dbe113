// The recent changes to point measurements on plans, which can be undone.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PointMeasurement } from '../models/survey';

/** An edit removes the earlier version and adds the new one. */
export interface PlanChange {
  surveyId: string;
  removed: PointMeasurement[];
  added: PointMeasurement[];
}

export interface PlanHistoryState {
  /** Newest first. */
  changes: PlanChange[];
}

export type PlanHistoryStore = StoreApi<PlanHistoryState>;

export function createPlanHistoryStore(): PlanHistoryStore {
  return createStore<PlanHistoryState>(() => ({ changes: [] }));
}

export function findLastChange(
  { changes }: PlanHistoryState,
  surveyId: string
): PlanChange | undefined {
  return changes.find(change => change.surveyId === surveyId);
}
