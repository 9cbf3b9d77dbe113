// The reading at the replay's time, the chart with its cursor, and the controls.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatTimeWithSeconds } from '../../helpers/formatTime';
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import { useReplayReading } from '../../hooks/analysis/useReplayReading';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import type { SurveyEvaluation } from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import { getMaxStepMs } from '../../services/analysis/gaps';
import {
  findCurrentPoint,
  findPointIndex,
} from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import {
  describeStatus,
  getSourceLabel,
} from '../../signals/measurementLabels';
import {
  getDefinitionOfSurvey,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { getChartTargetValue } from '../../signals/surveyTargets';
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
  evaluation: SurveyEvaluation;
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
  evaluation,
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
  // Light and sound have no source to name, so their status goes in the title.
  const isAmbient = getDefinitionOfSurvey(survey).calibration !== undefined;
  const status = isAmbient && reading ? describeStatus(reading) : null;
  const timeAxis = {
    idlePeriods,
    startTimeMs: points[0].t,
    endTimeMs: points[points.length - 1].t,
  };
  // A short window cuts off the end of the sheet, so the controls move up.
  const isWindowShort = useIsShortWindow();
  const controls = <ReplayControls replayStore={replayStore} {...timeAxis} />;
  return (
    <>
      {isWindowShort && controls}
      <HeadlineCard isCompact>
        <HeadlineValue
          metric={metric}
          title={`${formatTimeWithSeconds(t)} · ${status ?? title}`}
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
          !isAmbient && (
            <MeasurementCaption
              measurement={reading}
              maxLineCount={1}
              placeholder={'\u00a0'}
            />
          )
        )}
        <SeriesChart
          points={chartPoints}
          metric={metric}
          {...timeAxis}
          cursor={{ t: timeMs, value }}
          targetValue={getChartTargetValue(survey, evaluation.route, metric)}
          onSeek={replayStore.getState().seekToTime}
          isCompact
        />
      </HeadlineCard>
      {!isWindowShort && controls}
    </>
  );
}
