// Filters surveys by what the user typed: name, note, type, carrier or network.
import { skipToken, useQuery, keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { createTextMatcher } from '../../helpers/textSearch';
import type { ListedSurvey } from '../../models/surveyPreview';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { useCarrierName } from '../heatmap/useCarrierName';

interface SurveySearch {
  matches: ListedSurvey[];
  /** True until carriers and networks have loaded. Other matches show at once. */
  isPending: boolean;
}

/** `loadedAt` must change whenever `surveys` does. */
export function useSurveySearch(
  surveys: ListedSurvey[] | undefined,
  loadedAt: number,
  query: string
): SurveySearch {
  const { surveyPreviewLoader } = useServices();
  const getCarrierName = useCarrierName();
  const deferredQuery = useDeferredValue(query);
  const matcher = useMemo(
    () => createTextMatcher(deferredQuery),
    [deferredQuery]
  );
  const { data: sourcesById, isLoading } = useQuery({
    queryKey: ['surveySources', loadedAt],
    queryFn:
      surveys && matcher
        ? ({ signal }) => surveyPreviewLoader.loadSources(surveys, signal)
        : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const matches = useMemo(() => {
    function getSearchText(survey: ListedSurvey): string {
      const { carriers = [], network } = sourcesById?.get(survey.id) ?? {};
      return [
        survey.name,
        survey.note,
        getSurveyTypeLabel(survey.signalType),
        survey.followedName,
        survey.floorPlanName,
        network?.name,
        ...carriers.map(getCarrierName),
      ].join(' ');
    }

    return (
      (matcher
        ? surveys?.filter(survey => matcher(getSearchText(survey)))
        : surveys) ?? []
    );
  }, [surveys, matcher, sourcesById, getCarrierName]);

  return { matches, isPending: isLoading };
}
