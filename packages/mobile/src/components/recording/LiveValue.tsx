// The value of the latest measurement, with its rating.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { getRatedValue } from '../../signals/measurementLabels';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import type { LiveView } from './LiveView';

interface LiveValueProps extends Pick<LiveView, 'metric' | 'scale'> {
  /** Defaults to the metric's name. */
  title?: string;
}

export function LiveValue({
  metric,
  scale,
  title,
}: LiveValueProps): ReactElement {
  const { status, measurement, currentValue, followedSource } = useVisibleState(
    useServices().liveSurveyStore
  );
  const isPaused = status === 'paused';
  const ratedValue = measurement && getRatedValue(measurement, followedSource);
  return (
    <HeadlineValue
      metric={metric}
      title={isPaused ? 'Paused: last value' : title}
      value={currentValue}
      isAboveRange={ratedValue?.isAboveRange}
      classBreaks={scale.breaks}
      readingStatus={isPaused ? 'stale' : measurement?.readingStatus}
    >
      {ratedValue && <RatingPill scale={scale} ratedValue={ratedValue} />}
    </HeadlineValue>
  );
}
