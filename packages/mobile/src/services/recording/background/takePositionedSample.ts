// Takes a cellular sample whose position is known. In the background fixes are
// far apart, so a cached or slow modem report can have no fix near enough.
import type { BlockReason } from '../../../models/blockReasons';
import { isUsable, type Measurement } from '../../../models/reading';
import type { PositionResult } from '../location/FixBuffer';
import type { RecordingContext } from '../RecordingContext';
import type { SignalSampler } from '../sampling/SignalSampler';
import { waitForDelay } from '../sampling/waitForDelay';
import type { TimeBase } from '../TimeBase';

const RETRY_INTERVAL_MS = 1000;
/** With the screen off, Android repeats a modem report for up to 10 s. */
const RETRY_TIMEOUT_MS = 12_000;

type PositionedSample =
  | (PositionResult & { measurement: Measurement })
  | { blockReason: BlockReason };

/**
 * If the first report has no position, it runs a continuous location watch and
 * polls the modem until the newest report has one.
 */
export async function takePositionedSample(
  { platform: { clock }, locationTracker }: RecordingContext,
  sampler: SignalSampler,
  timeBase: TimeBase,
  signal: AbortSignal
): Promise<PositionedSample> {
  const sample = await sampler.takeSample();
  if (sample.blockReason) {
    return sample;
  }
  let { measurement } = sample;
  let result = locationTracker.locateMeasurement(measurement, timeBase);
  if (result.position || signal.aborted) {
    return { measurement, ...result };
  }

  const releaseWatch = locationTracker.acquireWatch();
  const deadlineUptimeMs = clock.getUptimeMs() + RETRY_TIMEOUT_MS;
  do {
    await waitForDelay(clock, RETRY_INTERVAL_MS, signal);
    const nextSample = await sampler.takeSample();
    if (nextSample.measurement && isUsable(nextSample.measurement)) {
      measurement = nextSample.measurement;
    }
    result = locationTracker.locateMeasurement(measurement, timeBase);
  } while (
    !result.position &&
    !signal.aborted &&
    clock.getUptimeMs() < deadlineUptimeMs
  );
  releaseWatch();
  return { measurement, ...result };
}
