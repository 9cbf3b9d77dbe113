import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { UNKNOWN_CELL_DETAIL } from '../../../models/cellDetail';
import {
  createBandColoring,
  createServingCellColoring,
} from '../cellularColorings';
import { CellularSummarizer } from '../CellularSummarizer';

/** Each character of `cellIds` is the LTE cell that served for one second. */
function createServedPoints(cellIds, arfcnsByCellId = {}) {
  return createPoints(
    [...cellIds].map((cellId, index) => ({
      ...UNKNOWN_CELL_DETAIL,
      networkType: 'LTE',
      cellId,
      arfcn: arfcnsByCellId[cellId] ?? null,
      value: -80 - index,
      isHandover: index > 0 && cellId !== cellIds[index - 1],
    }))
  );
}

function summarizePoints(points) {
  return reducePoints(new CellularSummarizer(), points);
}

test('a handover holds both cells, with the values before and after it', () => {
  expect(summarizePoints(createServedPoints('112')).handovers).toMatchObject([
    {
      t: 2000,
      fromCell: { cellId: '1' },
      toCell: { cellId: '2' },
      fromValue: -81,
      toValue: -82,
    },
  ]);
});

test.each([
  ['a return after 10 s', `1${'2'.repeat(10)}1`, true],
  ['a return after 11 s', `1${'2'.repeat(11)}1`, false],
  ['a quick move to a third cell', '123', false],
])('whether %s is a ping-pong', (_name, cellIds, expected) => {
  const { handovers } = summarizePoints(createServedPoints(cellIds));

  expect(handovers.map(handover => handover.isPingPong)).toEqual([
    false,
    expected,
  ]);
});

test('with more cells than colours, the colour still changes at each handover', () => {
  const points = createServedPoints([...'bcdefghijklm'].join('a'));
  const { getClass } = createServingCellColoring(summarizePoints(points));

  const colors = points.map(point => getClass(point).color);

  expect(colors.filter((color, index) => color === colors[index - 1])).toEqual(
    []
  );
});

test('cells on one band share a class, and a cell without a channel has none', () => {
  const points = createServedPoints('1234', { 1: 1300, 2: 1350, 3: 6300 });
  const { getClass } = createBandColoring(summarizePoints(points));

  expect(points.map(point => getClass(point).label)).toEqual([
    'B3',
    'B3',
    'B20',
    'Unknown',
  ]);
});
