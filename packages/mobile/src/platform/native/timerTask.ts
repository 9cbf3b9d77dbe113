// Keeps JavaScript timers running without a visible activity, which Android
// does only during a headless task. A task costs a callback on every display
// frame, so each one ends with the work that it was started for.
import { AppRegistry } from 'react-native';

import NativeTicker from './specs/NativeTickerAndroid';

const TIMER_TASK_KEY = 'WavetrailTimers';

const pendingWork = new Set<Promise<unknown>>();

AppRegistry.registerHeadlessTask(TIMER_TASK_KEY, () => async () => {
  await Promise.allSettled([...pendingWork]);
});

/** Settles as `work` does. Timers run until then. */
export function runWithTimers<Result>(work: Promise<Result>): Promise<Result> {
  pendingWork.add(work);
  NativeTicker?.startHeadlessTask(TIMER_TASK_KEY);
  return work.finally(() => pendingWork.delete(work));
}
