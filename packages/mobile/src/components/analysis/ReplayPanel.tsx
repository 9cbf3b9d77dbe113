// The reading at the replay's time, the chart with its cursor, and the controls.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import type { Survey } from '../../models/survey';
import { findPointIndex } from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { getSourceLabel } from '../../signals/measurementLabels';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { SeriesChart } from '../chart/SeriesChart';
import { HeadlineCard } from '../common/HeadlineCard';
import { MeasurementCaption } from '../recording/MeasurementCaption';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import { ReplayControls } from './ReplayControls';

interface ReplayPanelProps {
  survey: Survey;
  analysis: SurveyAnalysis;
  replayStore: ReplayStore;
}

export function ReplayPanel({
  survey,
  analysis: { displayPoints: points, chartPoints, idlePeriods, metric, scale },
  replayStore,
}: ReplayPanelProps): ReactElement {
  const { surveyReader } = useServices();
  const timeMs = useStore(replayStore, state => state.timeMs);
  const point = points[findPointIndex(points, timeMs)];
  const { readingKey, t, value, readingStatus, isAboveRange } = point;
  const { data: reading } = useQuery({
    queryKey: ['reading', readingKey],
    queryFn: () => surveyReader.findReading(readingKey),
    placeholderData: keepPreviousData,
  });
  const title = survey.followedSource
    ? getSourceLabel(survey.followedSource)
    : METRIC_DISPLAYS[metric].label;
  const timeAxis = {
    idlePeriods,
    startTimeMs: points[0].t,
    endTimeMs: points[points.length - 1].t,
  };
  return (
    <>
      <HeadlineCard isCompact>
        <HeadlineValue
          metric={metric}
          title={`${formatTimeWithSeconds(t)} · ${title}`}
          value={value}
          readingStatus={readingStatus}
          isAboveRange={isAboveRange}
          classBreaks={scale.breaks}
          isCompact
        >
          <RatingPill scale={scale} ratedValue={point} />
        </HeadlineValue>
        <MeasurementCaption
          measurement={reading ?? null}
          maxLineCount={1}
          placeholder={'\u00a0'}
        />
        <SeriesChart
          points={chartPoints}
          metric={metric}
          {...timeAxis}
          cursor={{ t: timeMs, value }}
          onSeek={replayStore.getState().seekToTime}
          isCompact
        />
      </HeadlineCard>
      <ReplayControls replayStore={replayStore} {...timeAxis} />
    </>
  );
}
