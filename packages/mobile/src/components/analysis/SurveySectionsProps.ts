// What every section of Survey Detail is given.
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { SurveyEvaluation } from '../../models/evaluation';
import type { FollowedSource } from '../../models/followedSource';
import type { Survey } from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import type { ServingCellSummary } from '../../signals/cellular/CellularSummarizer';

export interface SurveySectionsProps {
  survey: Survey;
  analysis: SurveyAnalysis;
  /** For the SIM of `analysis`. */
  evaluation: SurveyEvaluation;
  pointMeasurements: NumberedPointMeasurement[];
  onFollow(source: FollowedSource | null): void;
  /** Moves the map to that part of the path, and the replay to its start. */
  onShowTimeRange?(startTimeMs: number, endTimeMs?: number): void;
  onHighlightServingCell?(servingCell: ServingCellSummary): void;
}
