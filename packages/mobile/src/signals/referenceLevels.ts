// Familiar light and sound levels, and where a value sits on their gauges.
import { least } from 'd3-array';
import { scaleLinear, scaleLog } from 'd3-scale';

export type AmbientType = 'light' | 'sound';

interface ReferenceLevel {
  label: string;
  value: number;
}

export const REFERENCE_LEVELS: Record<AmbientType, ReferenceLevel[]> = {
  light: [
    { label: 'Moonlight', value: 0.25 },
    { label: 'Street lighting', value: 10 },
    { label: 'Living room', value: 100 },
    { label: 'Office', value: 500 },
    { label: 'Overcast', value: 3000 },
    { label: 'Full sun', value: 50_000 },
  ],
  sound: [
    { label: 'Whisper', value: 30 },
    { label: 'Library', value: 40 },
    { label: 'Conversation', value: 60 },
    { label: 'Busy street', value: 70 },
    { label: 'Concert', value: 105 },
    { label: 'Siren', value: 120 },
  ],
};

const MIN_GAUGE_LUX = 0.05;
const getLightFraction = scaleLog([MIN_GAUGE_LUX, 150_000], [0, 1]).clamp(true);
const getSoundFraction = scaleLinear([15, 130], [0, 1]).clamp(true);

/** Returns 0 to 1. Both gauges are logarithmic, since decibels already are. */
export function getGaugeFraction(
  ambientType: AmbientType,
  value: number
): number {
  return ambientType === 'light'
    ? getLightFraction(value)
    : getSoundFraction(value);
}

export function findNearestReference(
  ambientType: AmbientType,
  value: number
): ReferenceLevel {
  const references = REFERENCE_LEVELS[ambientType];
  const fraction = getGaugeFraction(ambientType, value);
  return (
    least(references, reference =>
      Math.abs(getGaugeFraction(ambientType, reference.value) - fraction)
    ) ?? references[0]
  );
}
