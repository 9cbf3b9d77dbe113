// The data of a survey's report. A survey has one SimReport for each SIM, and
// exactly one if its signal is not cellular.
import type {
  PathSegment,
  RoomEvaluation,
  SurveyEvaluation,
} from '../../../models/evaluation';
import type { TransmitterSummary } from '../../../models/series';
import type { PointMeasurement, Survey } from '../../../models/survey';
import type {
  RatedValue,
  ValueClass,
  ValueScale,
} from '../../../signals/valueClasses';
import type { PathSection } from '../../analysis/pathSections';
import type { SurveyAnalysis } from '../../analysis/SurveyAnalyzer';
import type { PlanHeatmap } from '../../floorPlan/classBands';
import type { BaseMap } from '../drawings/mapDrawing';
import type { PlanLayout } from '../drawings/planDrawing';
import type { ReportContext } from '../ReportContext';

// More badges than these would cover the drawing.
export const MAX_NUMBERED_SEGMENT_COUNT = 15;
const MAX_NUMBERED_POINT_COUNT = 60;

export interface ReportPoint extends PointMeasurement {
  /** As on the map of Survey Detail. */
  markerNumber: number;
  ratedValue: RatedValue;
  valueClass: ValueClass;
  room: RoomEvaluation;
  isFailing: boolean;
}

export interface SimReport extends ReportContext {
  survey: Survey;
  analysis: SurveyAnalysis;
  evaluation: SurveyEvaluation;
  pathSections: PathSection[];
  points: ReportPoint[];
  pointScale: ValueScale;
  /** The transmitters in the route's scans, strongest first. */
  transmitters: TransmitterSummary[];
  /** Null if no reading or point measurement has a coordinate. */
  baseMap: BaseMap | null;
  /** Both are null outdoors. */
  planLayout: PlanLayout | null;
  planHeatmap: PlanHeatmap | null;
}

export function listNumberedSegments({ evaluation }: SimReport): PathSegment[] {
  return evaluation.failing.segments.slice(0, MAX_NUMBERED_SEGMENT_COUNT);
}

export function listNumberedPoints({ points }: SimReport): ReportPoint[] {
  return points
    .filter(point => point.isFailing)
    .slice(0, MAX_NUMBERED_POINT_COUNT);
}
