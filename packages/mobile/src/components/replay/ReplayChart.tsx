// A saved survey's chart with the replay's cursor, under that reading's source.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useReplayReading } from '../../hooks/replay/useReplayReading';
import { findPointIndex } from '../../services/analysis/replay';
import { getChartTargetValue } from '../../signals/evaluation/surveyTargets';
import { isAmbientSurvey } from '../../signals/signalDefinitions';
import { SeriesChart } from '../chart/SeriesChart';
import { MeasurementCaption } from '../recording/MeasurementCaption';
import type { ReplayProps } from './ReplayProps';

export function ReplayChart({
  survey,
  analysis: { displayPoints: points, chartPoints, idlePeriods, metric, sims },
  evaluation,
  replayStore,
}: ReplayProps): ReactElement {
  const timeMs = useStore(replayStore, state => state.timeMs);
  const reading = useReplayReading(points, replayStore);
  const { value } = points[findPointIndex(points, timeMs)];
  // With several SIMs, their switch names the carrier and the network type.
  const hasCaption = sims.length === 1 && !isAmbientSurvey(survey);
  return (
    <>
      {hasCaption && (
        <MeasurementCaption
          measurement={reading}
          maxLineCount={1}
          placeholder={'\u00a0'}
        />
      )}
      <SeriesChart
        points={chartPoints}
        metric={metric}
        idlePeriods={idlePeriods}
        startTimeMs={points[0].t}
        endTimeMs={points[points.length - 1].t}
        cursor={{ t: timeMs, value }}
        targetValue={getChartTargetValue(survey, evaluation, metric)}
        onSeek={replayStore.getState().seekToTime}
        isCompact
      />
    </>
  );
}
