// What an Archive row shows of a survey.
import type { CellDetail } from './cellDetail';
import type { LightingCheck, SurveyEvaluation } from './evaluation';
import type { Survey } from './survey';

export const LISTED_SURVEY_FIELDS = [
  'id',
  'name',
  'note',
  'signalType',
  'source',
  'startedAt',
  'endedAt',
  'readingCount',
  'fleetUploadedAt',
] as const;

/** The part of a survey that Archive loads for every row, shown or not. */
export interface ListedSurvey extends Pick<
  Survey,
  (typeof LISTED_SURVEY_FIELDS)[number]
> {
  /** The name, or else the address, of the followed network or transmitter. */
  followedName: string | null;
  /** Null for an outdoor survey. */
  floorPlanName: string | null;
}

/** The width and height of a thumbnail's coordinate space. */
export const THUMBNAIL_SIZE = 100;

/** Everything that a thumbnail draws in one style and colour. */
export interface ThumbnailLayer {
  kind: 'line' | 'dashes' | 'dots' | 'outline';
  color: string;
  /** SVG path data. */
  path: string;
}

export interface SurveyCarrier extends Pick<
  CellDetail,
  'carrier' | 'mcc' | 'mnc'
> {
  simSlot: number;
}

/** The carriers or the WiFi network that a survey measured. */
export interface SurveySources {
  /** Those with the most readings come first. */
  carriers: SurveyCarrier[];
  /** The network that was strongest most often, and its share of the scans. */
  network: { name: string; share: number } | null;
}

export interface PreviewResult extends Pick<
  SurveyEvaluation,
  | 'simSlot'
  | 'target'
  | 'verdict'
  | 'verdictReason'
  | 'coverageShare'
  | 'unmeasuredShare'
> {
  /** The first lighting limit that was missed, or else the first of all. */
  lightingCheck: LightingCheck | null;
}

/** It is cached as JSON, so a change to it needs a migration that empties the cache. */
export interface SurveyPreview extends SurveySources {
  /** Empty if the survey has neither a path nor a floor plan. */
  thumbnail: ThumbnailLayer[];
  /** One for each SIM. */
  results: PreviewResult[];
  /** Of the first SIM's readings, in the signal type's primary metric. */
  medianValue: number | null;
  pointMeasurementCount: number;
}
