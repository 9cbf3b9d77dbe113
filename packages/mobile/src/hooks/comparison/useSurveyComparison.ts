// Loads a comparison, and loads it again only when one of its surveys changes.
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { SeriesSelector, SurveyComparison } from '../../models/comparison';
import type { Target } from '../../models/target';
import { useDataQuery } from '../common/useDataQuery';

/** The previous comparison stays available while the next one loads. */
export function useSurveyComparison(
  selectors: SeriesSelector[],
  target: Target | null | undefined
): UseQueryResult<SurveyComparison> {
  const { surveyArchive, surveyComparer } = useServices();
  // Background logging emits `surveysChanged` for each of its readings.
  const inputQuery = useDataQuery(
    ['comparisonInputs', selectors],
    () =>
      Promise.all(
        selectors.map(async ({ surveyId }) => {
          const points = await surveyArchive.listPointMeasurements(surveyId);
          return [
            await surveyArchive.findSurvey(surveyId),
            points.map(point => ({ ...point, measurement: null })),
          ];
        })
      ),
    'surveysChanged'
  );
  return useQuery({
    queryKey: ['comparison', selectors, { target }, inputQuery.data],
    queryFn: inputQuery.isPending
      ? skipToken
      : () => surveyComparer.compareSurveys(selectors, target),
    placeholderData: keepPreviousData,
    // Comparing thousands of locations costs more than it saves.
    structuralSharing: false,
  });
}
