// The figures of the whole upload that `filter` selects, whatever is in view.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter } from '../../models/heatQuery';
import {
  loadUploadCoverage,
  type UploadCoverage,
} from '../../services/fleet/uploadCoverage';
import { getCoverageFilter } from '../../services/heatmap/coverageHoles';

export function useUploadCoverage(
  filter: HeatFilter
): UseQueryResult<UploadCoverage> {
  const { heatPageReader } = useServices();
  const coverageFilter = getCoverageFilter(filter);
  return useQuery({
    queryKey: ['uploadCoverage', coverageFilter],
    queryFn: ({ signal }) =>
      loadUploadCoverage(heatPageReader, coverageFilter, signal),
    structuralSharing: false,
  });
}
