import { range } from 'd3-array';

import { createHeatCell } from '../../../../test/seriesFactories';
import { rankCarriers } from '../carrierRanking';

/**
 * Each route has one sample for each heat cell: an RSRP on LTE, a network type,
 * or null where the carrier was not measured.
 */
function rankRoutes(routesByCarrier) {
  const routes = Object.entries(routesByCarrier);
  const cellCount = Math.max(...routes.map(([, route]) => route.length));
  const listEntries = column =>
    routes
      .filter(([, route]) => route[column])
      .map(([carrier, route]) =>
        typeof route[column] === 'number'
          ? [carrier, 'LTE', route[column]]
          : [carrier, route[column]]
      );
  return rankCarriers(
    range(cellCount).map(column => createHeatCell(listEntries(column), column))
  );
}

const repeatSample = (sample, count) => Array(count).fill(sample);
const getNames = scores => scores.map(score => score.carrier);

test('a few strong LTE cells do not outrank wide coverage', () => {
  const { ranked } = rankRoutes({
    A: [
      ...repeatSample(-80, 9),
      ...repeatSample('3G', 18),
      ...repeatSample('none', 9),
    ],
    B: [...repeatSample(-98, 30), ...repeatSample(-110, 6)],
  });

  expect(ranked).toMatchObject([
    {
      carrier: 'B',
      coveredHeatCellCount: 30,
      heatCellCount: 36,
      meanRsrp: -100,
    },
    {
      carrier: 'A',
      shares: { covered: 0.25, legacyOnly: 0.5, noService: 0.25 },
    },
  ]);
});

test('cells without service count against a carrier', () => {
  const { ranked } = rankRoutes({
    A: [-90, ...repeatSample('none', 9)],
    B: repeatSample(-95, 10),
  });

  expect(getNames(ranked)).toEqual(['B', 'A']);
});

test('the mean RSRP decides between equal shares', () => {
  const { ranked } = rankRoutes({
    A: repeatSample(-95, 5),
    B: repeatSample(-90, 5),
  });

  expect(getNames(ranked)).toEqual(['B', 'A']);
});

test('cells that only one carrier was measured in do not count', () => {
  const { ranked } = rankRoutes({
    A: [...repeatSample(-110, 5), ...repeatSample(-60, 50)],
    B: [-110, ...repeatSample(-100, 4)],
  });

  expect(getNames(ranked)).toEqual(['B', 'A']);
});

test('two carriers with 4 cells in common are not ranked', () => {
  const { ranked, unranked } = rankRoutes({
    A: repeatSample(-95, 9),
    B: repeatSample(-90, 4),
  });

  expect([getNames(ranked), getNames(unranked)]).toEqual([[], ['A', 'B']]);
});

test.each([
  [3, ['A', 'B']],
  [17, ['A', 'B']],
  [18, ['C', 'A', 'B']],
])(
  'a third carrier in %i of 36 common cells gives %j',
  (cellCount, expectedNames) => {
    const { ranked } = rankRoutes({
      A: [...repeatSample(-110, 3), ...repeatSample(-90, 33)],
      B: [...repeatSample(-90, 3), ...repeatSample(-110, 33)],
      C: repeatSample(-70, cellCount),
    });

    expect(getNames(ranked)).toEqual(expectedNames);
  }
);

test('a widely measured carrier from another area does not prevent a ranking', () => {
  const { ranked } = rankRoutes({
    A: repeatSample(-95, 5),
    B: repeatSample(-90, 5),
    C: [...repeatSample(null, 5), ...repeatSample(-70, 20)],
  });

  expect(getNames(ranked)).toEqual(['B', 'A']);
});

test('a sole carrier is scored on all of its cells', () => {
  expect(rankRoutes({ A: [-90, 'none'] }).ranked).toMatchObject([
    { carrier: 'A', shares: { covered: 0.5 } },
  ]);
});
