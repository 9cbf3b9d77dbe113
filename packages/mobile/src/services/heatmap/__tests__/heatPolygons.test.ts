import { createHeatCell } from '../../../../test/seriesFactories';
import { createHeatClassifier, getHeatCellMeaning } from '../heatClassifier';
import { createPolygonBuilder, traceOutlines } from '../heatPolygons';

const lteCell = createHeatCell([['Aurora', 'LTE', -130]]);

test('weak, no-service and 2G/3G-only cells have different shapes', () => {
  const buildPolygons = createPolygonBuilder(
    createHeatClassifier('rsrp', null),
    1
  );
  const heatCells = [
    lteCell,
    createHeatCell([['Aurora', 'none']]),
    createHeatCell([['Aurora', '3G']]),
  ];

  const outlines = buildPolygons({ zoomLevel: 17, heatCells }).map(polygon =>
    JSON.stringify(polygon.coordinates)
  );

  expect(new Set(outlines).size).toBe(3);
});

test('an unchanged cell keeps its polygon object', () => {
  const buildPolygons = createPolygonBuilder(
    createHeatClassifier('rsrp', null),
    1
  );
  const [first] = buildPolygons({ zoomLevel: 17, heatCells: [lteCell] });

  const [second] = buildPolygons({ zoomLevel: 17, heatCells: [lteCell] });

  expect(second).toBe(first);
});

test('the network view shows the type with the most samples', () => {
  const heatCell = createHeatCell([
    ['Aurora', 'LTE', -90],
    ['Aurora', '3G', -80],
    ['Pebble', '3G', -80],
  ]);

  expect(
    createHeatClassifier('networkType', null).getClass(heatCell).label
  ).toBe('3G');
});

const STRONG = ['Aurora', 'LTE', -70];

test.each([
  ['half 3G', [STRONG, ['Aurora', '3G']], 'Mostly 2G/3G', false],
  ['a third 3G', [STRONG, STRONG, ['Aurora', '3G']], 'Excellent', false],
  [
    '3G and LTE without a value',
    [
      ['Aurora', 'LTE'],
      ['Aurora', '3G'],
    ],
    'Mostly 2G/3G',
    false,
  ],
  [
    'another carrier on 3G',
    [STRONG, ['Pebble', '3G'], ['Pebble', '3G']],
    'Excellent',
    true,
  ],
  [
    'another carrier without service',
    [STRONG, ['Pebble', 'none'], ['Pebble', 'none']],
    'Excellent',
    true,
  ],
  [
    'no carrier with service',
    [
      ['Aurora', 'none'],
      ['Pebble', 'none'],
    ],
    'No service',
    false,
  ],
])('on RSRP, a cell with %s', (_name, samples, expectedLabel, expectsNotch) => {
  const { getClass, hasPartialOutage } = createHeatClassifier('rsrp', null);
  const heatCell = createHeatCell(samples);

  expect([getClass(heatCell).label, hasPartialOutage(heatCell)]).toEqual([
    expectedLabel,
    expectsNotch,
  ]);
});

test('a partial outage cuts a corner off the square', () => {
  const buildPolygons = createPolygonBuilder(
    createHeatClassifier('rsrp', null),
    1
  );
  const heatCells = [createHeatCell([STRONG, ['Pebble', 'none']])];

  expect(
    buildPolygons({ zoomLevel: 17, heatCells })[0].coordinates
  ).toHaveLength(5);
});

test('in the dark theme, a cross is white', () => {
  const buildPolygons = createPolygonBuilder(
    createHeatClassifier('rsrp', null),
    0.5,
    'dark'
  );
  const heatCells = [createHeatCell([['Aurora', 'none']])];

  expect(buildPolygons({ zoomLevel: 17, heatCells })[0].fillColor).toBe(
    '#FFFFFF'
  );
});

test('a strong 3G signal does not promise fast data', () => {
  const heatCell = createHeatCell([['Aurora', '3G', -70]]);

  expect(
    getHeatCellMeaning(heatCell, createHeatClassifier('signalStrength', null))
  ).toMatch(/data is slow/);
});

test.each([
  [-65, -112, 'On average; it depends on the carrier'],
  [-88, -89, 'Calls, browsing and video work well'],
])(
  'a cell with carriers at %i and %i dBm means "%s"',
  (firstRsrp, secondRsrp, expectedMeaning) => {
    const heatCell = createHeatCell([
      ['Aurora', 'LTE', firstRsrp],
      ['Pebble', 'LTE', secondRsrp],
    ]);

    expect(
      getHeatCellMeaning(heatCell, createHeatClassifier('rsrp', null))
    ).toBe(expectedMeaning);
  }
);

test('the outline of touching cells omits the edges between them', () => {
  const gridCells = [0, 1, 2].map(column => ({ row: 0, column }));

  expect(traceOutlines(gridCells, 17).map(outline => outline.length)).toEqual([
    9,
  ]);
});
