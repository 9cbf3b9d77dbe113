// The address of a plan's image.
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

/** Undefined while it loads, and for a blank plan. */
export function usePlanImageUri(imageId: string | null): string | undefined {
  const { imageStorage } = useServices().platform;
  return useQuery({
    queryKey: ['planImageUri', imageId],
    queryFn: imageId ? () => imageStorage.getImageUri(imageId) : skipToken,
    staleTime: Infinity,
  }).data;
}
