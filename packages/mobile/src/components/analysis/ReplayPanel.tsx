// The reading at the replay's time, the chart with its cursor, and the controls.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import { findPointIndex } from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { describeMeasurement } from '../../signals/measurementLabels';
import { SeriesChart } from '../chart/SeriesChart';
import { AppText } from '../common/AppText';
import { HeadlineCard } from '../common/HeadlineCard';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import { ReplayControls } from './ReplayControls';

interface ReplayPanelProps {
  /** The name of the metric or of the followed transmitter. */
  title: string;
  analysis: SurveyAnalysis;
  replayStore: ReplayStore;
}

export function ReplayPanel({
  title,
  analysis: { displayPoints: points, chartPoints, metric, scale },
  replayStore,
}: ReplayPanelProps): ReactElement {
  const getCarrierName = useCarrierName();
  const { surveyReader } = useServices();
  const timeMs = useStore(replayStore, state => state.timeMs);
  const point = points[findPointIndex(points, timeMs)];
  const { readingKey, t, value, readingStatus, isAboveRange } = point;
  const { data: reading } = useQuery({
    queryKey: ['reading', readingKey],
    queryFn: () => surveyReader.findReading(readingKey),
    placeholderData: keepPreviousData,
  });
  const timeRange = {
    startTimeMs: points[0].t,
    endTimeMs: points[points.length - 1].t,
  };
  return (
    <>
      <HeadlineCard>
        <HeadlineValue
          metric={metric}
          title={`${formatTimeWithSeconds(t)} · ${title}`}
          value={value}
          readingStatus={readingStatus}
          isAboveRange={isAboveRange}
          classBreaks={scale.breaks}
        >
          <RatingPill scale={scale} ratedValue={point} />
        </HeadlineValue>
        <AppText variant="secondary" color="headlineText" numberOfLines={1}>
          {reading ? describeMeasurement(reading, getCarrierName) : '\u00a0'}
        </AppText>
        <SeriesChart
          points={chartPoints}
          metric={metric}
          {...timeRange}
          cursor={{ t: timeMs, value }}
        />
      </HeadlineCard>
      <ReplayControls replayStore={replayStore} {...timeRange} />
    </>
  );
}
