// The results of a saved survey, loaded again only when one of their inputs changes.
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { SurveyEvaluation } from '../../models/evaluation';
import type { PointMeasurement, Survey } from '../../models/survey';

/** Gives one result for each SIM, once both arguments have loaded. */
export function useSurveyEvaluations(
  survey: Survey | undefined,
  pointMeasurements: PointMeasurement[] | undefined
): UseQueryResult<SurveyEvaluation[]> {
  const { surveyEvaluator } = useServices();
  return useQuery({
    queryKey: [
      'surveyEvaluations',
      survey && { ...survey, name: null, note: null },
      pointMeasurements?.map(({ roomName, measurement }) => [
        roomName,
        measurement.t,
      ]),
    ],
    queryFn:
      survey && pointMeasurements
        ? () => surveyEvaluator.evaluateSurvey(survey)
        : skipToken,
    placeholderData: keepPreviousData,
  });
}
