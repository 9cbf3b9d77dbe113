// Readings of two carriers along one row of heat cells, for the tests of Map.
import {
  createCellularReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../test/factories';
import { offsetCoordinate } from '../../helpers/geometry';

/** The width of a geohash-7 cell at ORIGIN. */
export const CELL_WIDTH_M = 93.2;
const MNCS = { Northlink: '01', Skylark: '02' };

/** `sample` is an RSRP on LTE, or another network type. */
export function createSample(carrier, sample, overrides = {}) {
  const networkType = typeof sample === 'number' ? 'LTE' : sample;
  const rsrp = networkType === 'LTE' ? sample : null;
  return createCellularReading({
    value: networkType === '3G' ? -80 : rsrp,
    cellDetail: {
      carrier,
      mnc: MNCS[carrier],
      networkType,
      rsrp,
      rsrq: rsrp && -12,
    },
    ...overrides,
  });
}

/** One sample in each heat cell, eastwards from ORIGIN. */
export function createRoute(carrier, samples, startTimeMs = START_TIME_MS) {
  return samples.map((sample, index) =>
    createSample(carrier, sample, {
      t: startTimeMs + index * 1000,
      ...offsetCoordinate(ORIGIN, index * CELL_WIDTH_M, 0),
    })
  );
}

export const createOutageRoute = startTimeMs =>
  createRoute(
    'Northlink',
    [-80, -80, -80, ...Array(5).fill('none')],
    startTimeMs
  );
export const createTwoRoutes = () => [
  ...createOutageRoute(),
  ...createRoute('Skylark', Array(8).fill(-100)),
];
