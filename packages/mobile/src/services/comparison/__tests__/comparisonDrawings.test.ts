import { getGridCell, MAX_HEAT_CELL_COUNT } from '@wavetrail/shared';
import { cross, range, sum } from 'd3-array';

import { compareRoutes } from '../../../../test/comparison';
import {
  createCellularReading,
  createNoServiceReading,
  ORIGIN,
} from '../../../../test/factories';
import { createFloorPlan } from '../../../../test/indoor';
import { getDifferenceBounds, listDifferenceCells } from '../differenceMap';
import { createDifferenceHeatmap } from '../differencePlan';
import { buildDistributionGeometry } from '../distributionGeometry';

const RULES = { metric: 'wifi', isLowWorse: true };
const PLOT_AREA = { left: 0, right: 100, top: 0, bottom: 100 };

function createHeatCellChange(rowOffset, columnOffset, levelChange) {
  const { row, column } = getGridCell(ORIGIN, 17);
  return {
    gridCell: { row: row + rowOffset, column: column + columnOffset },
    ...levelChange,
  };
}

function listAllCells(locations) {
  const viewport = { bounds: getDifferenceBounds(locations), widthPt: 390 };
  return listDifferenceCells(locations, viewport, RULES);
}

test.each([
  [{ change: 'better', difference: 10 }, 'Much better'],
  [{ change: 'better', difference: 9.9 }, 'Better'],
  [{ change: 'same', difference: -2 }, 'About the same'],
  [{ change: 'worse', difference: null, isFromOutageShare: true }, 'Worse'],
  [{ change: 'worse', difference: null }, 'Much worse'],
])('%j is drawn as %s', (levelChange, expectedLabel) => {
  const [cell] = listAllCells([createHeatCellChange(0, 0, levelChange)]);

  expect(cell.valueClass.label).toBe(expectedLabel);
});

test('a wide view merges heat cells without losing one', () => {
  const locations = cross(range(40), range(40), (row, column) =>
    createHeatCellChange(row, column, { change: 'same', difference: 0 })
  );

  const cells = listAllCells(locations);

  expect(cells.length).toBeLessThanOrEqual(MAX_HEAT_CELL_COUNT);
  expect(sum(cells, cell => cell.locations.length)).toBe(1600);
});

test('a floor plan is coloured by the change of its points', async () => {
  const locations = [2, 6].map(xM => ({
    planPosition: { xM, yM: 5 },
    change: 'worse',
    difference: -5,
  }));

  const { bands } = await createDifferenceHeatmap(
    createFloorPlan(),
    locations,
    RULES
  );

  expect(bands.map(band => band.valueClass.label)).toEqual(['Worse']);
});

describe('the distribution chart', () => {
  const createRoute = (lteCount, noServiceCount) => [
    ...range(lteCount).map(() => createCellularReading({ value: -80 })),
    ...range(noServiceCount).map(() => createNoServiceReading()),
  ];

  test('a line starts at the share of the route that has a signal', async () => {
    const comparison = await compareRoutes(
      createRoute(5, 0),
      createRoute(2, 3),
      createRoute(0, 5)
    );

    const { linePaths } = buildDistributionGeometry(comparison, PLOT_AREA);

    expect(linePaths.map(path => path.split('L')[0])).toEqual([
      'M0,0',
      'M0,75',
      'M0,100',
    ]);
  });

  test('is absent without any value', async () => {
    const comparison = await compareRoutes(
      createRoute(0, 2),
      createRoute(0, 2)
    );

    expect(buildDistributionGeometry(comparison, PLOT_AREA)).toBeNull();
  });
});
