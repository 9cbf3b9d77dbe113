// What every section of Survey Detail is given.
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { TransmitterIdentity } from '../../models/reading';
import type { Survey } from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';

export interface SurveySectionsProps {
  survey: Survey;
  analysis: SurveyAnalysis;
  pointMeasurements: NumberedPointMeasurement[];
  followedTransmitter: TransmitterIdentity | null;
  onFollow(transmitter: TransmitterIdentity | null): void;
  /** Moves the map to that part of the path, and the replay to its start. */
  onShowTimeRange?(startTimeMs: number, endTimeMs?: number): void;
}
