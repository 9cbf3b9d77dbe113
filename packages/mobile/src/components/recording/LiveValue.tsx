// The latest measurement: its value, its rating and where it came from.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { isScan } from '../../models/reading';
import {
  describeMeasurement,
  getTransmitterName,
  STRENGTH_LABELS,
} from '../../signals/measurementLabels';
import type { LiveSurveyState } from '../../stores/liveSurveyStore';
import { AppText } from '../common/AppText';
import { HeadlineValue } from '../signal/HeadlineValue';
import { RatingPill } from '../signal/RatingPill';
import { ReferenceGauge } from '../signal/ReferenceGauge';
import type { LiveView } from './LiveView';

function getTitle({
  status,
  measurement,
  followedTransmitter,
}: LiveSurveyState): string | undefined {
  if (status === 'paused') {
    return 'Paused: last value';
  }
  if (measurement && isScan(measurement) && followedTransmitter) {
    return `Following ${getTransmitterName(measurement.type, followedTransmitter.name)}`;
  }
  return measurement?.type === 'cellular'
    ? STRENGTH_LABELS[measurement.cellDetail.networkType]
    : undefined;
}

export function LiveValue({
  signalType,
  metric,
  scale,
}: LiveView): ReactElement {
  const state = useVisibleState(useServices().liveSurveyStore);
  const { measurement, currentValue, scanAgeSec, nextScanDelaySec } = state;
  return (
    <>
      <HeadlineValue
        metric={metric}
        title={getTitle(state)}
        value={currentValue}
        classBreaks={scale.breaks}
        readingStatus={
          state.status === 'paused' ? 'stale' : measurement?.readingStatus
        }
      >
        {measurement && (
          <RatingPill
            scale={scale}
            value={currentValue}
            hasNoSignal={currentValue === null}
          />
        )}
      </HeadlineValue>
      {signalType === 'sound' || signalType === 'light' ? (
        <ReferenceGauge ambientType={signalType} value={currentValue} />
      ) : (
        <AppText
          variant="secondary"
          color="headlineText"
          numberOfLines={signalType === 'cellular' ? 2 : 1}
        >
          {measurement
            ? describeMeasurement(measurement)
            : 'Waiting for a reading…'}
        </AppText>
      )}
      {scanAgeSec !== null && (
        <AppText variant="secondary" color="headlineSecondaryText" isNumeric>
          {joinDetails(
            `Scanned ${scanAgeSec} s ago`,
            nextScanDelaySec !== null && `Next scan in ${nextScanDelaySec} s`
          )}
        </AppText>
      )}
    </>
  );
}
