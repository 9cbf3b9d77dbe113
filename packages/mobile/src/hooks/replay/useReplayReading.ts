// The whole stored reading at the replay's time.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Reading } from '../../models/reading';
import type { SurveyPoint } from '../../models/series';
import { findPointIndex } from '../../services/analysis/replay';
import type { ReplayStore } from './useReplay';

/** Gives the previous reading while the next one loads, and null at first. */
export function useReplayReading(
  points: SurveyPoint[],
  replayStore: ReplayStore
): Reading | null {
  const { surveyReader } = useServices();
  const readingKey = useStore(
    replayStore,
    ({ timeMs }) => points[findPointIndex(points, timeMs)].readingKey
  );
  const query = useQuery({
    queryKey: ['reading', readingKey],
    queryFn: () => surveyReader.findReading(readingKey),
    placeholderData: keepPreviousData,
  });
  return query.data ?? null;
}
