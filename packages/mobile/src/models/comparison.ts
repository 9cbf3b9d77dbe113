// Two to four surveys, compared where all of them measured. docs/comparison.md
// has the rules.
import type { DaylightPeriod, GridCell, Metric } from '@wavetrail/shared';

import type { Distribution } from '../helpers/Distribution';
import type { CombinedEvaluation } from './evaluation';
import type { FloorPlan, PlanPosition } from './floorPlan';
import type { Survey } from './survey';
import type { Target } from './target';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;
/** A smaller difference is "about the same". */
export const MIN_DIFFERENCE_DB = 3;
export const MIN_DIFFERENCE_RATIO = 0.1;

/** A survey that is listed twice is compared with its other SIM. */
export interface SeriesSelector {
  surveyId: string;
  /** Defaults to the SIM whose carrier most of the other surveys have. */
  simSlot?: number;
}

/** `signal` is LTE or NR for cellular, and any value for other signal types. */
export type SignalState =
  'signal' | '3G' | '2G' | 'unknownNetwork' | 'noSignal';

/** What one series measured in one heat cell or at one point. */
export interface LocationLevel {
  state: SignalState;
  /** The mean of the samples in `state`. Null if none of them has a value. */
  value: number | null;
  /** The share of the samples without signal, or on 2G or 3G. */
  outageShare: number;
  /** The part of `outageShare` that is without signal. */
  noSignalShare: number;
  /** If true, `value` is a lower limit. */
  isSaturated: boolean;
}

/** A heat cell, or the position of a point measurement. */
export interface ComparedLocation {
  key: string;
  /** At GEOHASH_ZOOM_LEVEL. Null for a point measurement. */
  gridCell: GridCell | null;
  planPosition: PlanPosition | null;
  label: string | null;
  roomName: string | null;
  /** One for each series. */
  levels: LocationLevel[];
}

export type Change = 'better' | 'same' | 'worse';

export interface LevelChange {
  change: Change;
  /**
   * The candidate minus the baseline: in dB, or for light as a ratio of the
   * baseline. Null if `change` does not follow from two values.
   */
  difference: number | null;
  /** True if outages in a minor part of the location decided `change`. */
  isFromOutageShare?: boolean;
}

export type LocationChange = ComparedLocation & LevelChange;

export interface ChangeSummary {
  locationCount: number;
  changeCounts: Record<Change, number>;
  /** Null if the median location, or most locations, have no `difference`. */
  medianDifference: number | null;
}

/** Two of the series, compared wherever those two measured. */
export interface PairComparison extends ChangeSummary {
  baselineIndex: number;
  candidateIndex: number;
  /** Their `levels` are those of the baseline and of the candidate. */
  locations: LocationChange[];
}

/** Weighted by distance, or with a weight of 1 for each point measurement. */
export interface LevelDistribution {
  values: Distribution;
  /** Without signal, or on 2G or 3G. Not part of `values`. */
  outageWeight: number;
}

export interface ComparedSeries {
  /** Its `followedSource` is the one that the comparison used. */
  survey: Survey;
  /** True if the survey's name is only its type and start time. */
  hasDefaultName: boolean;
  simSlot: number;
  /** The carrier at most of its locations, or null if there is none. */
  carrierName: string | null;
  /** Every SIM of the survey. */
  sims: { simSlot: number; carrierName: string | null }[];
  /** Includes the locations that the other series lack. */
  measuredLocationCount: number;
  /** Of the common locations only, like the fields below. */
  evaluation: CombinedEvaluation;
  distribution: LevelDistribution;
  medianLevel: LocationLevel | null;
  /** Where it is better than every other series. */
  bestLocationCount: number;
}

export interface RoomComparison {
  roomName: string | null;
  /** One for each series: the mean for light, otherwise the median. */
  levels: LocationLevel[];
  /** Of the last series against the first. */
  summary: ChangeSummary;
  levelChange: LevelChange | null;
}

export type ComparisonBasis = 'heatCells' | 'pointMeasurements';

export type NoOverlapReason =
  | 'locations'
  | 'daylightPeriods'
  | 'floorPlans'
  | 'indoorAndOutdoor'
  | 'values';

export interface ComparisonRules {
  metric: Metric;
  isLowWorse: boolean;
}

export interface SurveyComparison extends ComparisonRules {
  basis: ComparisonBasis;
  /** The first is the baseline. */
  series: ComparedSeries[];
  /** Where every series measured. */
  locations: ComparedLocation[];
  /** Not in `locations`, because a value or a network type is unknown. */
  incomparableLocationCount: number;
  /** Null unless `locations` is empty. */
  noOverlapReason: NoOverlapReason | null;
  /** Every pair of series, so two series give one. */
  pairs: PairComparison[];
  /** In the order of each series' `evaluation.rooms`. */
  rooms: RoomComparison[];
  /** Null if there is none, or if the rooms have different ones. */
  target: Target | null;
  /** Light outdoors: the only period that is compared. */
  daylightPeriod: DaylightPeriod | null;
  /** Null unless every series has the same plan. */
  floorPlan: FloorPlan | null;
}
