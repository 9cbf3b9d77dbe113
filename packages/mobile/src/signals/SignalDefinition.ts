// What a signal type declares, so that shared code does not compare types.
import type { DaylightPeriod, Metric } from '@wavetrail/shared';

import type { Calibration } from '../models/calibration';
import type { ReadingStatus } from '../models/reading';
import type { SeriesReducer, SignalSample } from '../models/series';
import type { PointMeasurement } from '../models/survey';
import type { Target } from '../models/target';
import type { Platform } from '../platform/Platform';
import type { CellularSummary } from './cellular/CellularSummarizer';
import type { Gauge } from './gauge';
import type { SoundSummary } from './sound/SoundSummarizer';
import type { UnitFormatter } from './unitFormatter';
import type { ValueClass, ValueScale } from './valueClasses';

/** How one metric is named, explained and coloured. */
export interface MetricDisplay {
  label: string;
  description: string;
  getScale(daylightPeriod: DaylightPeriod | null): ValueScale;
  /** The classes that the heatmap draws as a symbol instead of a square. */
  heatSymbolClasses: ValueClass[];
}

/** The figures of a survey that only one signal type has. */
export type SignalSummary = Partial<CellularSummary & SoundSummary>;

export interface TargetPreset {
  target: Target;
  /** Completes "61% of 4.7 km …" in the result of a level target. */
  resultPhrase?: string;
  /** The standard that the limits follow. */
  standard?: string;
}

export interface TargetDefinition {
  kind: Target['kind'];
  presets: TargetPreset[];
  /** Names a path segment whose level misses the target. */
  levelFailureLabel: string;
  /** If null, a survey has no target until the user sets one. */
  defaultTarget: Target | null;
  /** Returns null if `routeTarget` suits the room of `pointMeasurements` as well. */
  getDefaultRoomTarget?(
    routeTarget: Target | null,
    pointMeasurements: PointMeasurement[]
  ): Target | null;
}

export interface SignalDefinition {
  label: string;
  /** `label` as it is written inside a sentence. */
  noun: string;
  /** Says on Start Survey what the type records. */
  description: string;
  metrics: readonly Metric[];
  /** The metric that the live heatmap and Survey Detail open with. */
  defaultMetric: Metric;
  readingStatuses: readonly ReadingStatus[];
  /** The chart's label for values that the statistics leave out. */
  unusableValueLabel: string;
  /** The user's word for a CoverageHole. */
  coverageHoleNoun: string;
  /** Shown while a point measurement is being taken. */
  pointMeasurementMessage: string;
  /** False if a sample is a single moment, not a mean since the last sample. */
  isSampleAveraged: boolean;
  /** False if the signal changes too fast for a stale value to enter a result. */
  isStaleValueContinued: boolean;
  usesMicrophone: boolean;
  /** True if readings have a carrier and a network type. */
  hasCarriers: boolean;
  /** True if transmitters with the same name form one network. */
  hasNetworkNames: boolean;
  /** True if readings in daylight and after dark are kept apart. */
  hasDaylightPeriods: boolean;
  hasBackgroundLogging: boolean;
  hasCommunityLayer: boolean;
  targets: TargetDefinition;
  /** Replaces the arithmetic mean on Live Survey. */
  liveMean?: { label: string; createReducer(): SeriesReducer<number | null> };
  calibration?: CalibrationDefinition;
  /** True if the signal was absent, as opposed to not measured. */
  hasNoSignal(sample: SignalSample): boolean;
  createSummarizer?(): SeriesReducer<SignalSummary>;
}

/** A type whose sample is a list of transmitters. */
export interface ScanDefinition extends SignalDefinition {
  transmitterNoun: string;
  unnamedTransmitterLabel: string;
}

/** A correction is a factor for light, and an offset in dB for sound. */
export interface CalibrationDefinition {
  /** The field of the settings and of a survey that holds the correction. */
  field: keyof Calibration;
  instructions: string;
  getDefaultCorrection(platform: Platform): number;
  /** Throws a UserFacingError if the two values are implausibly far apart. */
  calculateCorrection(
    referenceValue: number,
    uncalibratedValue: number,
    defaultCorrection: number
  ): number;
  applyCorrection(
    uncalibratedValue: number,
    correction: number,
    defaultCorrection: number
  ): number;
  /** `defaultCorrection` is null if it is unknown. */
  describeCorrection(
    correction: number,
    defaultCorrection: number | null
  ): string;
  describeSensor?(platform: Platform, formatter: UnitFormatter): string | null;
}

/** A type whose sample is one level from a sensor that can be calibrated. */
export interface AmbientDefinition extends SignalDefinition {
  sensorLabel: string;
  gauge: Gauge;
  calibration: CalibrationDefinition;
}
