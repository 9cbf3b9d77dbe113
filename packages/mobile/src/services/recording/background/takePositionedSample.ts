// Takes a cellular sample whose position is known. In the background fixes are
// far apart, so a cached or slow modem report can have no fix near enough.
import type { BlockReason } from '../../../models/blockReasons';
import {
  getSimSlot,
  isUsable,
  type Measurement,
  type Position,
} from '../../../models/reading';
import type { PositionResult } from '../location/FixBuffer';
import type { RecordingContext } from '../RecordingContext';
import {
  listMeasurements,
  type SignalSampler,
} from '../sampling/SignalSampler';
import { waitForDelay } from '../sampling/waitForDelay';
import type { TimeBase } from '../TimeBase';

const RETRY_INTERVAL_MS = 1000;
/** With the screen off, Android repeats a modem report for up to 10 s. */
const RETRY_TIMEOUT_MS = 12_000;

type SimResult = PositionResult & { measurement: Measurement };

type PositionedSample =
  | {
      /** One for each SIM whose report has a position. Never empty. */
      entries: { measurement: Measurement; position: Position }[];
      blockReason?: undefined;
    }
  | { blockReason: BlockReason };

function combineResults(results: SimResult[]): PositionedSample {
  const entries = results.flatMap(({ measurement, position }) =>
    position ? { measurement, position } : []
  );
  const [{ blockReason }] = results;
  return blockReason && entries.length === 0 ? { blockReason } : { entries };
}

/**
 * If a SIM's first report has no position, it runs a continuous location watch
 * and polls the modem until that SIM's newest report has one.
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
  const locateMeasurement = (measurement: Measurement): SimResult => ({
    measurement,
    ...locationTracker.locateMeasurement(measurement, timeBase),
  });
  let results = listMeasurements(sample).map(locateMeasurement);
  const shouldRetry = (): boolean =>
    !signal.aborted && results.some(result => !result.position);
  if (!shouldRetry()) {
    return combineResults(results);
  }

  const releaseWatch = locationTracker.acquireWatch();
  const deadlineUptimeMs = clock.getUptimeMs() + RETRY_TIMEOUT_MS;
  do {
    await waitForDelay(clock, RETRY_INTERVAL_MS, signal);
    const updates = listMeasurements(await sampler.takeSample()).filter(
      isUsable
    );
    results = results.map(result => {
      const simSlot = getSimSlot(result.measurement);
      const update = updates.find(newer => getSimSlot(newer) === simSlot);
      return result.position
        ? result
        : locateMeasurement(update ?? result.measurement);
    });
  } while (shouldRetry() && clock.getUptimeMs() < deadlineUptimeMs);
  releaseWatch();
  return combineResults(results);
}
