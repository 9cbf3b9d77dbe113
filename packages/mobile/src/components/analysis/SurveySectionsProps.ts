// What every section of Survey Detail is given.
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { TransmitterIdentity } from '../../models/reading';
import type { SurveyPoint } from '../../models/series';
import type { Survey } from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/analyzeSurvey';

export interface SurveySectionsProps {
  survey: Survey;
  analysis: SurveyAnalysis;
  pointMeasurements: NumberedPointMeasurement[];
  followedTransmitter: TransmitterIdentity | null;
  onFollow(transmitter: TransmitterIdentity | null): void;
  /** Moves the map to `points` and the replay to the first of them. */
  onShowPoints?(points: SurveyPoint[]): void;
}
