// The live light value, its gauge and the level, following the sensor itself.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { ReadingStatus } from '../../models/reading';
import type { LightMeterState } from '../../stores/lightMeterStore';
import { HeadlineValue } from '../signal/HeadlineValue';
import { LiveGauge } from '../signal/LiveGauge';
import { TiltIndicator } from './TiltIndicator';

function getMeterStatus({
  isCovered,
  isSaturated,
}: LightMeterState): ReadingStatus {
  if (isCovered) {
    return 'occluded';
  }
  return isSaturated ? 'saturated' : 'fresh';
}

export function LightMeterValue(): ReactElement {
  const meter = useVisibleState(useServices().lightMeterStore);
  const { lux, gravity, tiltDegrees } = meter;
  return (
    <HeadlineValue
      metric="light"
      title={meter.isCovered ? 'Sensor covered: not counted' : undefined}
      value={lux}
      readingStatus={getMeterStatus(meter)}
    >
      {gravity && tiltDegrees !== null && (
        <TiltIndicator gravity={gravity} tiltDegrees={tiltDegrees} />
      )}
    </HeadlineValue>
  );
}

export function LoweredLightMeter(): ReactElement {
  const meter = useVisibleState(useServices().lightMeterStore);
  return (
    <HeadlineValue
      metric="light"
      value={meter.lux}
      readingStatus={getMeterStatus(meter)}
      isSingleLine
    />
  );
}

export function LightMeter(): ReactElement {
  const { lux } = useVisibleState(useServices().lightMeterStore);
  return (
    <>
      <LightMeterValue />
      <LiveGauge ambientType="light" value={lux} />
    </>
  );
}
