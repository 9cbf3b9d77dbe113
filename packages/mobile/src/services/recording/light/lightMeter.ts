// Derives what the light gauge shows from the sensor's state.
import type { GravityVector } from '../../../platform/LightSource';
import type { LightMeterState } from '../../../stores/lightMeterStore';
import type { LightSensorState } from './LightSensor';

function getTiltDegrees({ x, y, z }: GravityVector): number {
  return (Math.atan2(Math.hypot(x, y), z) * 180) / Math.PI;
}

export function getLightMeterState(
  { lux, isCurrent, isCovered, isSaturated, gravity }: LightSensorState,
  calibrationFactor: number
): LightMeterState {
  return {
    lux: lux !== null && isCurrent ? lux * calibrationFactor : null,
    isCovered,
    isSaturated,
    gravity,
    tiltDegrees: gravity && getTiltDegrees(gravity),
  };
}
