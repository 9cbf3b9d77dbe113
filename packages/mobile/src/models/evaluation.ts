// The result of comparing a survey with its targets. docs/results.md has the rules.
import type { Coordinate } from '@wavetrail/shared';

import type { CellDetail } from './cellDetail';
import { MAX_UNMEASURED_SHARE, type Target } from './target';

/** Lamps stand 30 to 50 m apart, so a longer step can miss the dark between. */
export const MAX_LIGHT_STEP_M = 50;
/** How long a stale reading continues a value. Throttled WiFi scans are 30 s apart. */
export const MAX_STALE_AGE_MS = 40_000;

/** `interference` meets the target, but with a SINR below 0 dB. */
export const PASSING_OUTCOMES = ['met', 'interference'] as const;

/** `level` is a value below the target's minimum or above its maximum. */
export const FAILURE_CAUSES = [
  'noService',
  'legacyNetwork',
  'weakerCell',
  'notHeard',
  'level',
] as const;

export const UNMEASURED_REASONS = [
  'gap',
  'stale',
  'occluded',
  'unknownNetwork',
  'noValue',
] as const;

export type FailureCause = (typeof FAILURE_CAUSES)[number];
export type UnmeasuredReason = (typeof UNMEASURED_REASONS)[number];

/** How one sample, or one gap between samples, compares with a target. */
export type Outcome =
  (typeof PASSING_OUTCOMES)[number] | FailureCause | UnmeasuredReason;

export type OutcomeAmounts = Record<Outcome, number>;

/** Selects the unit of an amount: metres, milliseconds or a count. */
export type ShareBasis = 'distance' | 'time' | 'pointMeasurements';

export type Verdict = 'met' | 'notMet' | 'incomplete';

export type IncompleteReason =
  'unmeasured' | 'sparseReadings' | 'tooFewSamples' | 'saturated';

export type NoVerdictReason = 'noTarget' | 'backgroundLog' | 'daylight';

export type UniformityWithheldReason =
  'tooFewSamples' | 'zeroMean' | 'saturated';

export interface IlluminanceSummary {
  meanLux: number;
  medianLux: number;
  minLux: number;
  maxLux: number;
  /** If true, the mean and the maximum are lower limits. */
  isSaturated: boolean;
  /** U0 = min / mean. Null if there is a `withheldReason`. */
  uniformity: number | null;
  withheldReason: UniformityWithheldReason | null;
  /** `shares` has one entry more than `breaks`. */
  histogram: { breaks: number[]; shares: number[] };
}

export interface LightingCheck {
  quantity: 'mean' | 'minimum' | 'uniformity';
  required: number;
  actual: number | null;
  verdict: Verdict;
}

export interface LightingAssessment {
  illuminance: IlluminanceSummary;
  checks: LightingCheck[];
  /** A point measurement or path segment below this level falls short. */
  shortfallLux: number;
}

/** The result of a route, of a room or of a whole survey. */
export interface Evaluation {
  /** Null if there is none, or if it combines rooms whose targets differ. */
  target: Target | null;
  verdict: Verdict | null;
  /** Why `verdict` is `incomplete` or null. */
  verdictReason: IncompleteReason | NoVerdictReason | null;
  basis: ShareBasis;
  amounts: OutcomeAmounts;
  measuredAmount: number;
  unmeasuredAmount: number;
  /** Of `measuredAmount`. Null if that is 0, or without a target. */
  coverageShare: number | null;
  /** Of both amounts. Null if both are 0. */
  unmeasuredShare: number | null;
  /** Null unless `target` is a lighting target and a value is usable. */
  lighting: LightingAssessment | null;
}

export type VerdictSummary = Pick<Evaluation, 'verdict' | 'unmeasuredShare'>;

export interface RouteEvaluation extends Evaluation {
  /** Light only: the readings left out because others were taken after dark. */
  daylightReadingCount: number;
  lastReadingTimeMs: number;
}

export interface RoomEvaluation extends Evaluation {
  roomName: string | null;
  pointMeasurementIds: string[];
  failingPointMeasurementIds: string[];
}

/** A continuous part of a route, shown as a "stretch". */
export interface PathSegment {
  /** The times of its first and last reading. */
  startTimeMs: number;
  endTimeMs: number;
  startCoordinate: Coordinate;
  lengthM: number;
  durationMs: number;
  /** The outcome of its largest part. */
  cause: FailureCause | 'interference';
  /** The share of the segment that has `cause`. */
  causeShare: number;
  /** The outcomes of the rest of the segment. */
  otherCauses: PathSegment['cause'][];
  /** The worst level, or SINR for `interference`. Null if `cause` is no level. */
  worstValue: number | null;
}

export interface PathSegmentList {
  /** Longest first. Beyond 500, the shortest are only in the totals. */
  segments: PathSegment[];
  totalCount: number;
  totalLengthM: number;
}

export interface RouteSegments {
  failing: PathSegmentList;
  interference: PathSegmentList;
}

/** Its own fields are those of `route`, or else of all rooms together. */
export interface CombinedEvaluation extends Evaluation {
  /** Null without readings. */
  route: RouteEvaluation | null;
  rooms: RoomEvaluation[];
}

/** The result of a saved survey, for one SIM. */
export interface SurveyEvaluation extends CombinedEvaluation, RouteSegments {
  simSlot: number;
  /** The carriers of this SIM. Empty unless the survey has several SIMs. */
  carriers: Pick<CellDetail, 'carrier' | 'mcc' | 'mnc'>[];
}

export function isFailure(outcome: Outcome): outcome is FailureCause {
  return (FAILURE_CAUSES as readonly Outcome[]).includes(outcome);
}

/** True for a survey with long gaps that may, for lack of a record, be pauses. */
export function isPartlyMet({
  verdict,
  unmeasuredShare,
}: VerdictSummary): boolean {
  return verdict === 'met' && (unmeasuredShare ?? 0) > MAX_UNMEASURED_SHARE;
}
