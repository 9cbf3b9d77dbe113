import { createHeatCell } from '../../../../test/seriesFactories';
import { createHeatClassifier } from '../heatClassifier';
import { createPolygonBuilder } from '../heatPolygons';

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
