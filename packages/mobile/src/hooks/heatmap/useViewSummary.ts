// The carrier ranking and coverage holes in view. They load after the heatmap
// has been drawn, so they never delay it.
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { getCoverageFilter } from '../../services/heatmap/coverageHoles';
import type { ViewSummary } from '../../services/heatmap/HeatAnalyzer';
import type { Heatmap } from '../../stores/heatmapStore';
import type { HeatSelection } from './useHeatSelection';

/** While readings arrive, the summary follows them at this interval. */
const REFRESH_INTERVAL_MS = 3000;
/** A period is grouped from raw readings, which delays saving new ones. */
const PERIOD_REFRESH_INTERVAL_MS = 20_000;

/** Returns the previous view's summary while the next one loads. */
export function useViewSummary(
  { layer, filter }: HeatSelection,
  heatmap: Heatmap | null
): ViewSummary | null {
  const { heatAnalyzer } = useServices();
  const selectionKey = JSON.stringify([layer, getCoverageFilter(filter)]);
  const { data } = useQuery<ViewSummary>({
    queryKey: ['viewSummary', selectionKey, heatmap?.request.query.bounds],
    queryFn: heatmap
      ? ({ signal }) => heatAnalyzer.summarizeView(heatmap, signal)
      : skipToken,
    placeholderData: (previousSummary, previousQuery) =>
      previousQuery?.queryKey[1] === selectionKey ? previousSummary : undefined,
    refetchInterval: ({ state }) =>
      state.status === 'success' &&
      state.data?.heatmap !== heatmap &&
      (filter.startTimeMs === null
        ? REFRESH_INTERVAL_MS
        : PERIOD_REFRESH_INTERVAL_MS),
    structuralSharing: false,
  });
  return data ?? null;
}
