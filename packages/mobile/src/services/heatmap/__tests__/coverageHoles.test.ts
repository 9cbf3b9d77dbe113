import { createHeatCell } from '../../../../test/seriesFactories';
import { createHeatFilter } from '../../../models/heatQuery';
import { createUnitFormatter } from '../../../signals/unitFormatter';
import { findCoverageHoles } from '../coverageHoles';
import {
  getCoverageHoleDetails,
  getCoverageHoleTitle,
} from '../describeCoverageHole';

/** At the equator, a geohash-7 cell is 153 m wide and high. */
const EQUATOR_ROW = 2 ** 16;
const NO_SERVICE = ['Aurora', 'none'];
const WEAK = ['Aurora', 'LTE', -115];
const STRONG = ['Aurora', 'LTE', -80];

/** Each cell is `[rowOffset, column, ...samples]`. */
function buildHoles(cells, filter = createHeatFilter('rsrp')) {
  const heatCells = cells.map(([rowOffset, column, ...samples]) => ({
    ...createHeatCell(samples, column),
    row: EQUATOR_ROW + rowOffset,
  }));
  return findCoverageHoles({ heatCells, zoomLevel: 17 }, filter);
}

/** Returns each hole's cause and length. */
function findHoles(cells, filter = undefined) {
  return buildHoles(cells, filter).map(hole => [
    hole.cause.label,
    Math.round(hole.lengthM),
  ]);
}

const createRow = samples =>
  samples.map((sample, column) => [0, column, sample]);

test('five touching cells without service are one hole, with its length', () => {
  expect(findHoles(createRow(Array(5).fill(NO_SERVICE)))).toEqual([
    ['No service', 764],
  ]);
});

test('a covered cell separates two holes, and the worse cause comes first', () => {
  expect(findHoles(createRow([WEAK, WEAK, STRONG, NO_SERVICE]))).toEqual([
    ['No service', 153],
    ['Weak signal', 305],
  ]);
});

test('a hole is labelled by its majority', () => {
  const samples = [NO_SERVICE, ['Aurora', '3G'], ['Aurora', '2G']];

  expect(findHoles(createRow(samples))).toEqual([['2G/3G only', 458]]);
});

test('a hole with any cell without service precedes a longer one without', () => {
  const legacySamples = Array(4).fill(['Aurora', '3G']);
  const samples = [...legacySamples, STRONG, WEAK, NO_SERVICE, WEAK];

  expect(findHoles(createRow(samples))).toEqual([
    ['Weak signal', 458],
    ['2G/3G only', 611],
  ]);
});

describe('a hole of three weak cells and two without service', () => {
  const formatter = createUnitFormatter({
    lightUnit: 'lux',
    distanceUnit: 'metric',
  });
  const [hole] = buildHoles(
    createRow([WEAK, NO_SERVICE, NO_SERVICE, WEAK, WEAK])
  );

  test('is not called weak throughout', () => {
    expect(getCoverageHoleTitle(hole, formatter)).toMatch(
      /^Mostly weak signal for/
    );
  });

  test('gives the length without service', () => {
    expect(getCoverageHoleDetails(hole, { lat: 0, lon: 0 }, formatter)).toMatch(
      /no service for about 300\sm of it$/
    );
  });
});

test.each([
  ['at a corner', [1, 1]],
  ['across the antimeridian', [0, 2 ** 18 - 1]],
])('cells touch %s', (_name, position) => {
  expect(
    findHoles([
      [0, 0, WEAK],
      [...position, WEAK],
    ])
  ).toHaveLength(1);
});

test('the length follows a bend', () => {
  const positions = [
    [0, 2],
    [1, 1],
    [2, 0],
    [1, 3],
    [2, 4],
  ];

  expect(findHoles(positions.map(position => [...position, WEAK]))).toEqual([
    ['Weak signal', 1080],
  ]);
});

test("another carrier's strong signal does not hide a hole", () => {
  const strongSamples = Array(9).fill(['Pebble', 'LTE', -70]);

  expect(findHoles([[0, 0, NO_SERVICE, ...strongSamples]])).toEqual([
    ['No service', 153],
  ]);
});

test('the failures of two carriers are separate holes', () => {
  expect(findHoles(createRow([NO_SERVICE, ['Pebble', 'none']]))).toHaveLength(
    2
  );
});

test.each([
  ['light', 'afterDark', [0.2, 0.9, 1], 'Unlit'],
  ['sound', null, [85, 90, 84], 'Extremely loud'],
  ['wifi', null, [-95, -91, -90], 'Very poor'],
])(
  'a %s hole holds the worst class',
  (metric, daylightPeriod, values, expectedLabel) => {
    const cells = createRow(values.map(value => [null, null, value]));

    expect(findHoles(cells, { metric, daylightPeriod })).toEqual([
      [expectedLabel, 305],
    ]);
  }
);
