// Loads the preview of one Archive row: from the cache, or else by deriving it.
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { SurveyPreview, ThumbnailLayer } from '../../models/surveyPreview';
import { useDataQuery } from '../common/useDataQuery';

interface LoadedPreview {
  /** Null while it is derived, so that an outdated result is never shown. */
  preview: SurveyPreview | null;
  /** The last one stays meanwhile, so that a growing log does not flicker. */
  thumbnail: ThumbnailLayer[] | undefined;
}

export function useSurveyPreview(surveyId: string): LoadedPreview {
  const { surveyPreviewLoader } = useServices();
  const cacheQuery = useDataQuery(
    ['cachedPreview', surveyId],
    () => surveyPreviewLoader.findCachedPreview(surveyId),
    'surveysChanged'
  );
  const derivationQuery = useQuery({
    queryKey: ['derivedPreview', surveyId, cacheQuery.dataUpdatedAt],
    queryFn:
      cacheQuery.data === null
        ? ({ signal }) => surveyPreviewLoader.loadPreview(surveyId, signal)
        : skipToken,
  });
  const preview = cacheQuery.data ?? derivationQuery.data ?? null;
  const [thumbnail, setThumbnail] = useState<ThumbnailLayer[]>();
  if (preview && preview.thumbnail !== thumbnail) {
    setThumbnail(preview.thumbnail);
  }
  return { preview, thumbnail };
}
