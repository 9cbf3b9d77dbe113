// The value of the latest measurement, beside its rating or the other SIM's value.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { getRatedValue } from '../../signals/measurementLabels';
import { OtherSimButton } from '../cellular/OtherSimButton';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import type { LiveView } from './LiveView';

interface LiveValueProps extends Pick<LiveView, 'metric' | 'scale'> {
  /** Defaults to the metric's name. */
  title?: string;
  isSingleLine?: boolean;
  /** With two SIMs, replaces the rating with the other SIM's value. */
  showsOtherSim?: boolean;
}

export function LiveValue({
  metric,
  scale,
  title,
  isSingleLine,
  showsOtherSim,
}: LiveValueProps): ReactElement {
  const {
    status,
    measurement,
    currentValue,
    followedSource,
    simSlot,
    simSamples,
  } = useVisibleState(useServices().liveSurveyStore);
  const isPaused = status === 'paused';
  const ratedValue = measurement && getRatedValue(measurement, followedSource);
  const otherSim = simSamples.find(sim => sim.simSlot !== simSlot);
  return (
    <HeadlineValue
      metric={metric}
      title={isPaused ? 'Paused: last value' : title}
      value={currentValue}
      isSingleLine={isSingleLine}
      isAboveRange={ratedValue?.isAboveRange}
      classBreaks={scale.breaks}
      readingStatus={isPaused ? 'stale' : measurement?.readingStatus}
    >
      {showsOtherSim && otherSim ? (
        <OtherSimButton {...otherSim} metric={metric} />
      ) : (
        ratedValue && <RatingPill scale={scale} ratedValue={ratedValue} />
      )}
    </HeadlineValue>
  );
}
