// One continuous BLE scan, kept within Android's limits.
import type { Advertisement, BleSource } from '../../../platform/BleSource';
import type { Clock } from '../../../platform/Clock';
import { SupervisedStream } from '../sampling/SupervisedStream';

/** Android silently ignores a scan once an app has started five in 30 s. */
const MAX_START_COUNT = 4;
const START_WINDOW_MS = 30_000;
/** Android 14 downgrades a scan that has run for ten minutes. */
const MAX_SCAN_DURATION_MS = 4 * 60_000;

export function createBleStream(
  bleSource: BleSource,
  clock: Clock
): SupervisedStream<Advertisement> {
  let startUptimesMs: number[] = [];
  return new SupervisedStream<Advertisement>(clock, {
    async startStream(onAdvertisement) {
      startUptimesMs = startUptimesMs.filter(
        uptimeMs => clock.getUptimeMs() - uptimeMs < START_WINDOW_MS
      );
      if (
        startUptimesMs.length >= MAX_START_COUNT ||
        !(await bleSource.isEnabled())
      ) {
        return false;
      }
      startUptimesMs.push(clock.getUptimeMs());
      await bleSource.startScan(onAdvertisement);
      return true;
    },
    stopStream: () => bleSource.stopScan(),
    // Switching the radio off ends the scan, and switching it on starts none.
    needsRestart: async ({ runningMs }) =>
      runningMs >= MAX_SCAN_DURATION_MS || !(await bleSource.isEnabled()),
  });
}
