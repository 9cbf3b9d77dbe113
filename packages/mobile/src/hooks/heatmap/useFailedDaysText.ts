// Says on how many of the days measured there a coverage hole failed.
import { skipToken, useQuery } from '@tanstack/react-query';
import { GEOHASH_ZOOM_LEVEL } from '@wavetrail/shared';

import { useServices } from '../../context/ServicesContext';
import { formatNumber } from '../../helpers/formatNumber';
import type { HeatFilter } from '../../models/heatQuery';
import {
  getCoverageHoleKey,
  type CoverageHole,
} from '../../services/heatmap/coverageHoles';

/**
 * Null while loading and without `personalFilter`. Also null for a hole of
 * merged cells, which could hold most of the phone's readings.
 */
export function useFailedDaysText(
  hole: CoverageHole,
  personalFilter: HeatFilter | undefined
): string | null {
  const { heatAnalyzer } = useServices();
  const { data } = useQuery({
    queryKey: ['failedDays', getCoverageHoleKey(hole), personalFilter],
    queryFn:
      personalFilter && hole.zoomLevel === GEOHASH_ZOOM_LEVEL
        ? () => heatAnalyzer.countFailedDays(hole, personalFilter)
        : skipToken,
  });
  if (!data?.measuredDayCount) {
    return null;
  }
  return data.measuredDayCount === 1
    ? 'Failed on the only day measured'
    : `Failed on ${formatNumber(data.failedDayCount)} of ${formatNumber(data.measuredDayCount)} days measured`;
}
