import { createPoints } from '../../../../test/seriesFactories';
import { buildChartGeometry } from '../chartGeometry';

const PLOT_AREA = { left: 0, right: 100, top: 0, bottom: 100 };

function buildGeometry(entries, metric = 'rsrp', options = {}) {
  return buildChartGeometry(
    createPoints(entries),
    metric,
    [0, 4000],
    PLOT_AREA,
    options
  );
}

test.each([
  ['a gap', { isAfterGap: true }, 2],
  ['no service', { value: null, hasNoSignal: true }, 2],
  ['a stale value', { readingStatus: 'stale' }, 1],
])(
  'with %s in the middle, the line has the right number of parts',
  (_name, entry, expectedCount) => {
    const { linePath } = buildGeometry([-90, -91, entry, -92, -93]);

    expect(linePath.match(/M/g)).toHaveLength(expectedCount);
  }
);

test('a stale light value ends the line', () => {
  const { linePath } = buildGeometry(
    [9, 8, { value: 8, readingStatus: 'stale' }, 7, 9],
    'light'
  );

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('the line does not cross an idle period', () => {
  const { linePath } = buildGeometry([-90, -91, -92, -93], 'rsrp', {
    idlePeriods: [[1000, 2000]],
  });

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('the value axis includes a target below every value', () => {
  const { getY } = buildGeometry([-70, -72], 'rsrp', { targetValue: -105 });

  expect(getY(-105)).toBeLessThan(PLOT_AREA.bottom);
});

test.each([
  [3, 3],
  [336, 0],
])('%d handovers get %d marks', (handoverCount, expectedCount) => {
  const { handoverPath } = buildGeometry(
    Array(handoverCount).fill({ isHandover: true })
  );

  expect(handoverPath.match(/M/g) ?? []).toHaveLength(expectedCount);
});

test('a light chart puts 0 lx on its bottom edge', () => {
  expect(buildGeometry([0, 30_000], 'light').getY(0)).toBe(PLOT_AREA.bottom);
});

test('a light chart gives each decade the same height', () => {
  const { getY } = buildGeometry([0, 30_000], 'light');

  expect(getY(10) - getY(100)).toBeCloseTo(getY(1000) - getY(10_000), 0);
});
