// The headline card of Live Survey: the live value, its chart and the result.
import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useLiveEvaluation } from '../../hooks/evaluation/useLiveEvaluation';
import { getLiveChartPoints } from '../../services/recording/survey/liveSeries';
import { getChartTargetValue } from '../../signals/evaluation/surveyTargets';
import { SeriesChart } from '../chart/SeriesChart';
import { HeadlineCard } from '../common/HeadlineCard';
import { LiveResult } from '../evaluation/LiveResult';
import { SIGNAL_VIEWS } from '../signalViews';
import { LiveMeaning } from './LiveMeaning';
import type { LiveView } from './LiveView';

/** The chart starts this many intervals wide, so that it fills from the left. */
const MIN_CHART_INTERVAL_COUNT = 30;

export function LiveSummary(view: LiveView): ReactElement {
  const { survey, signalType, metric } = view;
  const { LiveHeadline } = SIGNAL_VIEWS[signalType];
  const { chartPoints } = useVisibleState(useServices().liveSurveyStore);
  const { evaluation } = useLiveEvaluation(survey);
  const points = useMemo(
    () => getLiveChartPoints(chartPoints, survey.intervalSec),
    [chartPoints, survey]
  );
  const startTimeMs = chartPoints[0]?.t ?? survey.startedAt;
  const minEndTimeMs =
    (points[0]?.t ?? startTimeMs) +
    MIN_CHART_INTERVAL_COUNT * survey.intervalSec * 1000;
  const lastPoint = points.at(-1) ?? null;
  // In a short window, LiveDetails shows the result, so that the chart fits.
  const isWindowShort = useIsShortWindow();

  return (
    <HeadlineCard isCompact={isWindowShort}>
      <LiveHeadline {...view} />
      <LiveMeaning scale={view.scale} />
      <SeriesChart
        points={points}
        metric={metric}
        startTimeMs={startTimeMs}
        endTimeMs={Math.max(minEndTimeMs, lastPoint?.t ?? 0)}
        cursor={lastPoint}
        targetValue={getChartTargetValue(survey, evaluation, metric)}
      />
      {!isWindowShort && <LiveResult survey={survey} />}
    </HeadlineCard>
  );
}
