// Interpolation over a plan, and the bands that are drawn from it.
import { cross, extent, range } from 'd3-array';

import { getValueClass, SCAN_SCALE } from '../../../signals/valueClasses';
import { createClassBands, createDominanceBands } from '../classBands';
import { createInterpolator } from '../kriging';
import { getCoverageRadiusM, mergeSamples } from '../planSamples';
import { getPlanGrid, interpolatePlan } from '../planSurface';
import { getGridValue, listBandLabelsAt } from './planProbes';

const PLAN_SIZE = { widthM: 20, heightM: 10 };

function createSamples(...rows) {
  return rows.map(([xM, yM, value = 0]) => ({ xM, yM, value }));
}

function interpolateRows(...rows) {
  return interpolatePlan(PLAN_SIZE, createSamples(...rows));
}

describe('kriging', () => {
  test('is linear between two samples', async () => {
    const interpolate = await createInterpolator(
      createSamples([0, 0, -80], [4, 0, -40])
    );

    expect(interpolate(1, 0)).toBeCloseTo(-70);
  });

  test('gives the closed-form weight at the fourth corner of a square', async () => {
    const interpolate = await createInterpolator(
      createSamples([0, 0, 0], [1, 0, 100], [0, 1, 0])
    );

    expect(interpolate(1, 1)).toBeCloseTo(
      (100 * Math.SQRT2) / (4 - Math.SQRT2)
    );
  });

  test('stays within the measured range', async () => {
    const interpolate = await createInterpolator(
      createSamples([0, 0, 0], [1, 0, 100], [0, 1, 100])
    );

    expect(interpolate(1, 1)).toBe(100);
  });
});

describe('merging', () => {
  test('averages samples within 0.25 m, wherever they lie', () => {
    expect(mergeSamples(createSamples([0.9, 1, -80], [1.1, 1, -60]))).toEqual(
      createSamples([1, 1, -70])
    );
  });

  test('reduces 500 samples to at most 128', () => {
    const samples = createSamples(...cross(range(25), range(20)));

    expect(mergeSamples(samples).length).toBeLessThanOrEqual(128);
    expect(mergeSamples(samples).length).toBeGreaterThan(64);
  });
});

test.each([
  ['one sample', [0], 2],
  ['samples 1 m apart', [0, 1, 2], 2],
  ['samples 5 m apart and an outlier', [0, 5, 10, 90], 5],
  ['samples that were each taken twice', [0, 0, 5, 5], 5],
  ['samples 30 m apart', [0, 30], 8],
])('the coverage radius of %s', (_, positionsM, expectedM) => {
  const samples = createSamples(...positionsM.map(xM => [xM, 0]));

  expect(getCoverageRadiusM(samples)).toBe(expectedM);
});

test('a plan without samples has no surface', async () => {
  expect(await interpolateRows()).toBeNull();
});

test.each([
  ['one spot', [[5, 5, -65]]],
  ['spots on a line', range(4).map(index => [5 + index, 5, -65 - 9 * index])],
  ['equal values', cross([5, 8], [5, 8], [-65])],
  ['equal values on a class limit', cross([5, 8], [5, 8], [-70])],
])('%s gives a drawing without NaN', async (_, rows) => {
  const surface = await interpolateRows(...rows);
  const heatmap = await createClassBands(surface, SCAN_SCALE);

  expect(surface.values.every(Number.isFinite)).toBe(true);
  expect(JSON.stringify(heatmap)).not.toMatch(/NaN|Infinity|null/);
  expect(listBandLabelsAt(heatmap, 5, 5)).toEqual(['Good']);
});

test('two spots at one position give their mean', async () => {
  const surface = await interpolateRows([5, 5, -80], [5, 5, -60], [9, 5, -40]);

  expect(getGridValue(surface, 5, 5)).toBeCloseTo(-70);
});

test('many weak spots never add up to a strong area', async () => {
  const weakRows = cross(range(2, 4, 0.2), range(4, 6, 0.2), [-85]);
  const surface = await interpolateRows(...weakRows, [18, 5, -40]);

  expect(getGridValue(surface, 3, 5)).toBeCloseTo(-85, 0);
});

test('earlier spots keep their colours beside a much stronger one', async () => {
  const rows = [
    [3, 3, -85],
    [8, 3, -75],
    [5, 8, -65],
  ];
  const surface = await interpolateRows(...rows, [12, 5, -26]);
  const heatmap = await createClassBands(surface, SCAN_SCALE);

  for (const [xM, yM, value] of rows) {
    expect(listBandLabelsAt(heatmap, xM, yM)).toEqual([
      getValueClass(SCAN_SCALE, value).label,
    ]);
  }
});

test('the heatmap is blank beyond the coverage radius', async () => {
  const surface = await interpolateRows([5, 5, -65]);

  expect(getGridValue(getPlanGrid(surface), 6, 6)).toBe(-65);
  expect(getGridValue(getPlanGrid(surface), 6.5, 6.5)).toBeNull();
  expect(
    listBandLabelsAt(await createClassBands(surface, SCAN_SCALE), 6.5, 6.5)
  ).toEqual([]);
});

test('the drawing ends at the edge of the plan', async () => {
  const surface = await interpolatePlan(
    { widthM: 1.3, heightM: 1.3 },
    createSamples([1, 1, -65])
  );
  const { outlinePath } = await createClassBands(surface, SCAN_SCALE);

  expect(extent(outlinePath.match(/-?[\d.]+/g), Number)).toEqual([0, 1.3]);
});

test('each surface gets the area in which it is the highest', async () => {
  const heatmap = await createDominanceBands(
    [
      await interpolateRows([4, 5, -40], [12, 5, -80]),
      await interpolateRows([4, 5, -80], [12, 5, -40]),
    ],
    [{ label: 'West' }, { label: 'East' }]
  );

  expect(listBandLabelsAt(heatmap, 7.8, 5)).toEqual(['West']);
  expect(listBandLabelsAt(heatmap, 8.2, 5)).toEqual(['East']);
});
