// The reading at the replay's time, the chart with its cursor, and the controls.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatTimeWithSeconds } from '../../helpers/formatTime';
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import { useReplayReading } from '../../hooks/analysis/useReplayReading';
import type { Survey } from '../../models/survey';
import { getMaxStepMs } from '../../services/analysis/gaps';
import {
  findCurrentPoint,
  findPointIndex,
} from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { getSourceLabel } from '../../signals/measurementLabels';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { SimSwitch } from '../cellular/SimSwitch';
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
  onSelectSim(simSlot: number): void;
}

export function ReplayPanel({
  survey,
  analysis: {
    displayPoints: points,
    chartPoints,
    idlePeriods,
    metric,
    scale,
    simSlot,
    sims,
  },
  replayStore,
  onSelectSim,
}: ReplayPanelProps): ReactElement {
  const timeMs = useStore(replayStore, state => state.timeMs);
  const point = points[findPointIndex(points, timeMs)];
  const { t, value, readingStatus, isAboveRange } = point;
  const reading = useReplayReading(points, replayStore);
  const simSamples = sims.map(sim => ({
    simSlot: sim.simSlot,
    sample: findCurrentPoint(
      sim.displayPoints,
      timeMs,
      getMaxStepMs(survey.intervalSec)
    ),
  }));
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
        {sims.length > 1 ? (
          <SimSwitch
            simSamples={simSamples}
            metric={metric}
            selectedSimSlot={simSlot}
            onSelect={onSelectSim}
          />
        ) : (
          <MeasurementCaption
            measurement={reading}
            maxLineCount={1}
            placeholder={'\u00a0'}
          />
        )}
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
