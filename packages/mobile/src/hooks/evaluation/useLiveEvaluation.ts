// The result of the survey in progress, for the SIM that Live Survey shows.
import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { CombinedEvaluation } from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import { combineEvaluations } from '../../services/analysis/evaluation/combineEvaluations';
import { evaluateRooms } from '../../services/analysis/evaluation/evaluateRooms';
import { useDataQuery } from '../common/useDataQuery';
import { useVisibleState } from '../common/useVisibleState';
import { usePointMeasurements } from '../pointMeasurement/usePointMeasurements';

interface LiveEvaluation {
  /** With the room targets and followed source chosen since the start. */
  survey: Survey;
  evaluation: CombinedEvaluation;
}

export function useLiveEvaluation(startedSurvey: Survey): LiveEvaluation {
  const { liveSurveyStore, surveyArchive } = useServices();
  const { routeEvaluation, simSlot } = useVisibleState(liveSurveyStore);
  const { pointMeasurements } = usePointMeasurements(startedSurvey.id, simSlot);
  const surveyQuery = useDataQuery(
    ['liveSurvey', startedSurvey.id],
    () => surveyArchive.findSurvey(startedSurvey.id),
    'surveysChanged'
  );
  const survey = surveyQuery.data ?? startedSurvey;
  const rooms = useMemo(
    () => evaluateRooms(survey, pointMeasurements),
    [survey, pointMeasurements]
  );
  return { survey, evaluation: combineEvaluations(routeEvaluation, rooms) };
}
