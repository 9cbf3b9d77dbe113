// The value of the latest measurement, with its rating.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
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
  const { status, measurement, currentValue } = useVisibleState(
    useServices().liveSurveyStore
  );
  const isPaused = status === 'paused';
  return (
    <HeadlineValue
      metric={metric}
      title={isPaused ? 'Paused: last value' : title}
      value={currentValue}
      classBreaks={scale.breaks}
      readingStatus={isPaused ? 'stale' : measurement?.readingStatus}
    >
      {measurement && (
        <RatingPill
          scale={scale}
          value={currentValue}
          hasNoSignal={currentValue === null}
        />
      )}
    </HeadlineValue>
  );
}
