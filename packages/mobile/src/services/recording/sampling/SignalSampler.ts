// What the recorder needs from each signal type.
import type { BlockReason } from '../../../models/blockReasons';
import type { Measurement } from '../../../models/reading';
import type { LiveSurveyState } from '../../../stores/liveSurveyStore';

export type SampleResult =
  | {
      measurement: Measurement;
      /** Cellular only: one for each further SIM. */
      otherSimMeasurements?: Measurement[];
      blockReason?: undefined;
    }
  | { measurement?: undefined; blockReason: BlockReason };

export type ScanStatus = Partial<
  Pick<
    LiveSurveyState,
    'scanAgeSec' | 'nextScanDelaySec' | 'isScanThrottled' | 'recentDevices'
  >
>;

/**
 * A sampler listens from its construction until stopSampling. Several of one
 * type can run at once, each with its own interval, on one shared sensor.
 */
export interface SignalSampler {
  /** True if a pause or stop saves the part of an interval that has passed. */
  readonly isPartialSampleSaved?: boolean;
  /** Measures the time since the previous call. Never rejects. */
  takeSample(): Promise<SampleResult>;
  /** What the screen shows between samples. */
  getScanStatus?(): ScanStatus;
  stopSampling(): void;
}

export function listMeasurements(sample: SampleResult): Measurement[] {
  return sample.blockReason
    ? []
    : [sample.measurement, ...(sample.otherSimMeasurements ?? [])];
}
