// Builds series points and heat cells with valid defaults.
import { buildHeatCells } from '@wavetrail/shared';

import { offsetCoordinate } from '../src/helpers/geometry';
import { ORIGIN } from './factories';

/** Points 1 s and 10 m apart. An entry is a value or an object of overrides. */
export function createPoints(entries) {
  return entries.map((entry, index) => ({
    t: index * 1000,
    ...offsetCoordinate(ORIGIN, index * 10, 0),
    distanceM: 10,
    durationMs: 1000,
    value: -90,
    readingStatus: 'fresh',
    hasNoSignal: false,
    isAboveRange: false,
    isAfterGap: false,
    isHandover: false,
    ...(typeof entry === 'number' ? { value: entry } : entry),
  }));
}

export function reducePoints(reducer, points) {
  points.forEach(point => reducer.addPoint(point));
  return reducer.getResult();
}

/** Each entry is one sample: `[carrier, networkType, value]`. */
export function createHeatCell(entries, column = 0) {
  const aggregates = entries.map(([carrier, networkType, value = null]) => ({
    row: 90_000,
    column,
    carrier,
    networkType,
    sum: value ?? 0,
    count: value === null ? 0 : 1,
    min: value,
    max: value,
    sampleCount: 1,
    hasFreshSamples: true,
    lastMeasuredAt: 0,
  }));
  return buildHeatCells(aggregates)[0];
}
