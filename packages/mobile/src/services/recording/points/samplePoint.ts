// Takes the three-second measurement behind "Mark spot".
import { UserFacingError } from '../../../helpers/errors';
import { describeBlockReason } from '../../../models/blockReasons';
import {
  getSimSlot,
  isUsable,
  type Measurement,
} from '../../../models/reading';
import { SIGNAL_DEFINITIONS } from '../../../signals/signalDefinitions';
import type { RecordingContext } from '../RecordingContext';
import { listMeasurements, type SampleResult } from '../sampling/SignalSampler';
import { waitForDelay } from '../sampling/waitForDelay';
import type { SurveySession } from '../survey/SurveySession';
import { averageMeasurements } from './averageMeasurements';

const AVERAGING_PERIOD_MS = 3000;
const POLL_INTERVAL_MS = 1000;
/** Long enough for two throttled WiFi scans, in case one is refused. */
const TIMEOUT_MS = 75_000;
/** A modem can repeat one SIM's report for 10 s while the other's is fresh. */
const SECOND_SIM_TIMEOUT_MS = 12_000;

/** Throws if `sample` shows that waiting longer would not give a value. */
function assertValuePending({ measurement, blockReason }: SampleResult): void {
  if (blockReason && blockReason !== 'waitingForScan') {
    throw new UserFacingError(describeBlockReason(blockReason));
  }
  if (measurement?.readingStatus === 'occluded') {
    throw new UserFacingError(
      'The light sensor was covered. Keep the top of the phone clear and try again.'
    );
  }
}

function coversEverySim(
  measurements: Measurement[],
  sample: SampleResult
): boolean {
  const measuredSlots = measurements.map(getSimSlot);
  return listMeasurements(sample).every(measurement =>
    measuredSlots.includes(getSimSlot(measurement))
  );
}

/**
 * Resolves to one measurement for each SIM, or to none if `signal` aborts. It
 * waits past three seconds if no value is fresh.
 */
export async function samplePoint(
  { platform, startSampler, liveSurveyStore }: RecordingContext,
  { survey, signalType, timeBase }: SurveySession,
  signal: AbortSignal
): Promise<Measurement[]> {
  const intervalMs = SIGNAL_DEFINITIONS[signalType].isSampleAveraged
    ? AVERAGING_PERIOD_MS
    : POLL_INTERVAL_MS;
  const sampler = startSampler(signalType, timeBase, survey);
  const measurements: Measurement[] = [];
  try {
    for (
      let elapsedMs = intervalMs;
      elapsedMs <= TIMEOUT_MS;
      elapsedMs += intervalMs
    ) {
      await waitForDelay(platform.clock, intervalMs, signal);
      const sample = signal.aborted ? null : await sampler.takeSample();
      if (!sample || signal.aborted) {
        return [];
      }
      if (liveSurveyStore.getState().status === 'paused') {
        // No sampling loop is running to count down to the next scan.
        liveSurveyStore.setState({ ...sampler.getScanStatus?.() });
      }
      measurements.push(...listMeasurements(sample).filter(isUsable));
      if (elapsedMs < AVERAGING_PERIOD_MS) {
        continue;
      }
      if (measurements.length === 0) {
        assertValuePending(sample);
      } else if (
        coversEverySim(measurements, sample) ||
        elapsedMs >= SECOND_SIM_TIMEOUT_MS
      ) {
        return averageMeasurements(measurements);
      }
    }
  } finally {
    sampler.stopSampling();
  }
  throw new UserFacingError(
    'The phone gave no new value for this spot. Keep the screen on and try again.'
  );
}
