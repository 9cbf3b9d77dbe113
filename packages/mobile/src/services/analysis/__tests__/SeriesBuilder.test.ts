import { range, sum } from 'd3-array';
import fc from 'fast-check';

import { createSurvey, ORIGIN } from '../../../../test/factories';
import { offsetCoordinate } from '../../../helpers/geometry';
import { UNKNOWN_CELL_DETAIL } from '../../../models/cellDetail';
import { SeriesBuilder } from '../SeriesBuilder';

function createSample(elapsedSec, eastM, overrides = {}) {
  return {
    ...UNKNOWN_CELL_DETAIL,
    ...offsetCoordinate(ORIGIN, eastM, 0),
    t: elapsedSec * 1000,
    accuracyM: 5,
    value: -90,
    readingStatus: 'fresh',
    ...overrides,
  };
}

function buildSeries(samples) {
  const finalPoints = [];
  const builder = new SeriesBuilder(createSurvey(), point =>
    finalPoints.push({ ...point })
  );
  samples.forEach(sample => builder.addSample(sample));
  return { builder, finalPoints };
}

test('the points of a stop share the distance of the next movement', () => {
  const { finalPoints } = buildSeries(
    [0, 0, 30].map((eastM, index) => createSample(index, eastM))
  );

  expect(finalPoints.map(point => point.distanceM)).toEqual(
    Array(3).fill(expect.closeTo(10))
  );
});

test('a long stop holds back a bounded number of points', () => {
  const { finalPoints } = buildSeries(
    range(5000).map(index => createSample(index, 0))
  );

  expect(finalPoints.length).toBeGreaterThanOrEqual(3000);
});

test('a sample after addGap follows a gap, however soon it comes', () => {
  const { builder } = buildSeries([createSample(0, 0)]);

  builder.addGap();

  expect(builder.addSample(createSample(1, 0)).isAfterGap).toBe(true);
});

test('a late sample adds no distance', () => {
  const { builder } = buildSeries([
    createSample(0, 0),
    createSample(4, 80),
    createSample(2, 40),
  ]);

  expect(builder.distanceM).toBeCloseTo(80);
});

test('a late sample from a new cell does not count the handover twice', () => {
  const { finalPoints } = buildSeries([
    createSample(4, 0, { cellId: 'A' }),
    createSample(3, 0, { cellId: 'B' }),
    createSample(6, 40, { cellId: 'B' }),
  ]);

  expect(finalPoints.filter(point => point.isHandover)).toHaveLength(1);
});

test('the distances of the points add up to the distance of the series', () => {
  const steps = fc.array(fc.tuple(fc.nat(20), fc.nat(60)));
  fc.assert(
    fc.property(steps, entries => {
      let elapsedSec = 0;
      const { builder, finalPoints } = buildSeries(
        entries.map(([durationSec, eastM]) =>
          createSample((elapsedSec += durationSec), eastM)
        )
      );

      expect(sum(finalPoints, point => point.distanceM)).toBeCloseTo(
        builder.distanceM
      );
    }),
    { seed: 1 }
  );
});
