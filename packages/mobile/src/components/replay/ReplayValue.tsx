// The value at the replay's time, with its rating.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatTimeWithSeconds } from '../../helpers/formatTime';
import { useReplayReading } from '../../hooks/replay/useReplayReading';
import { findPointIndex } from '../../services/analysis/replay';
import {
  describeStatus,
  getSourceLabel,
} from '../../signals/measurementLabels';
import {
  isAmbientSurvey,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import type { ReplayProps } from './ReplayProps';

export function ReplayValue({
  survey,
  analysis: { displayPoints: points, metric, scale },
  replayStore,
}: ReplayProps): ReactElement {
  const point = useStore(
    replayStore,
    ({ timeMs }) => points[findPointIndex(points, timeMs)]
  );
  const reading = useReplayReading(points, replayStore);
  const title = survey.followedSource
    ? getSourceLabel(survey.followedSource)
    : METRIC_DISPLAYS[metric].label;
  // Light and sound have no caption, so their status goes in the title.
  const status =
    isAmbientSurvey(survey) && reading ? describeStatus(reading) : null;
  return (
    <HeadlineValue
      metric={metric}
      title={`${formatTimeWithSeconds(point.t)} · ${status ?? title}`}
      value={point.value}
      readingStatus={point.readingStatus}
      isAboveRange={point.isAboveRange}
      classBreaks={scale.breaks}
      isCompact
    >
      <RatingPill scale={scale} ratedValue={point} />
    </HeadlineValue>
  );
}
