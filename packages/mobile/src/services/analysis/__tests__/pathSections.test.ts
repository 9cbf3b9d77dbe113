import { greatest, pairs } from 'd3-array';

import { createSurvey } from '../../../../test/factories';
import { createPoints } from '../../../../test/seriesFactories';
import { createValueColoring } from '../../../signals/pathColoring';
import {
  getDefinitionOfMetric,
  getValueScale,
} from '../../../signals/signalDefinitions';
import { buildPathSections, createPathPolylines } from '../pathSections';

function buildSections(entries, { metric = 'rsrp', survey } = {}) {
  const points = createPoints(entries).map(point => ({
    ...point,
    accuracyM: 1,
  }));
  return buildPathSections(
    points,
    createValueColoring(
      getValueScale(metric),
      getDefinitionOfMetric(metric).isStaleValueContinued
    ),
    survey
  );
}

function getRunLabels(entries, options) {
  return buildSections(entries, options).map(runs =>
    runs.map(run => run.valueClass.label)
  );
}

/** Each part has two points. */
function createGappedEntries(gapCount) {
  return Array.from({ length: 2 * (gapCount + 1) }, (_, index) => ({
    isAfterGap: index > 0 && index % 2 === 0,
  }));
}

test('consecutive points of one class form one run', () => {
  expect(getRunLabels([-70, -71, -120, -121])).toEqual([
    ['Excellent', 'Very poor'],
  ]);
});

test('a dip is drawn above the stronger runs on both sides of it', () => {
  const polylines = createPathPolylines(
    buildSections([-70, -130, -70]),
    'path'
  );

  expect(
    greatest(polylines, polyline => polyline.zIndex).coordinates.at(-1).value
  ).toBe(-130);
});

test('3G on an LTE metric is drawn as 3G, and not as unmeasured', () => {
  expect(getRunLabels([-90, { value: null, networkType: '3G' }])).toEqual([
    ['Good', '2G/3G only'],
  ]);
});

describe('a gap of one minute', () => {
  const ENTRIES = [-90, { t: 60_000, isAfterGap: true }];

  function countDashedLines(pauses) {
    const sections = buildSections(ENTRIES, {
      survey: createSurvey({ pauses }),
    });
    return createPathPolylines(sections, 'path').filter(
      polyline => polyline.isDashed
    ).length;
  }

  test('starts a new section', () => {
    expect(getRunLabels(ENTRIES)).toEqual([['Good'], ['Good']]);
  });

  test('is dashed', () => {
    expect(countDashedLines([])).toBe(1);
  });

  test('is not drawn if it was a pause', () => {
    expect(countDashedLines([[1000, 59_000]])).toBe(0);
  });
});

test('a stale value keeps its colour for 40 s', () => {
  const [[measuredRun]] = buildSections([
    -90,
    ...Array(60).fill({ readingStatus: 'stale' }),
  ]);

  expect(measuredRun.coordinates.at(-1).t).toBe(40_000);
});

test.each(['stale', 'occluded'])(
  'a %s light reading is dashed at once, without a casing',
  readingStatus => {
    const sections = buildSections([9, { value: 9, readingStatus }], {
      metric: 'light',
    });

    const polylines = createPathPolylines(sections, 'path').filter(
      ({ coordinates }) => coordinates.at(-1).t === 1000
    );

    expect(polylines).toMatchObject([{ isDashed: true }]);
  }
);

test.each([200, 5000])('a path with %d gaps has no part left out', gapCount => {
  const entries = createGappedEntries(gapCount);

  const drawnTimesMs = buildSections(entries)
    .flat()
    .flatMap(run => run.coordinates.map(({ t }) => t));

  const stepsMs = pairs(
    [0, ...drawnTimesMs, (entries.length - 1) * 1000],
    (from, to) => to - from
  );
  expect(Math.max(...stepsMs)).toBeLessThanOrEqual(3000);
});

test('a path with 200 gaps keeps every gap', () => {
  expect(buildSections(createGappedEntries(200))).toHaveLength(201);
});

test('a path with 5,000 gaps needs under 1,000 lines', () => {
  expect(
    createPathPolylines(buildSections(createGappedEntries(5000)), 'path').length
  ).toBeLessThan(1000);
});

test.each([
  [1, 'Good'],
  [5, '2G/3G only'],
])(
  'a long path with %d of every 10 readings on 3G is drawn as %s',
  (legacyCount, expectedLabel) => {
    const entries = Array.from({ length: 3000 }, (_, index) =>
      index % 10 < legacyCount ? { value: null, networkType: '3G' } : -90
    );

    expect(getRunLabels(entries)).toEqual([[expectedLabel]]);
  }
);

describe('a noisy 8 h path', () => {
  const entries = Array.from({ length: 28_800 }, (_, index) =>
    index === 9001 ? -130 : -90 + 20 * Math.sin(index / 40)
  );

  test('has at most 300 runs', () => {
    expect(getRunLabels(entries)[0].length).toBeLessThanOrEqual(300);
  });

  test('still shows its one very weak reading', () => {
    expect(getRunLabels(entries)[0]).toContain('Very poor');
  });
});
