import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { createCustomTargetSchema } from '../customLightTarget';
import { LightSummarizer } from '../LightSummarizer';
import {
  assessTarget,
  DEFAULT_ROOM_TARGET,
  DEFAULT_ROUTE_TARGET,
} from '../lightTargets';

function assessLevels(entries, target = DEFAULT_ROOM_TARGET) {
  const { routeLight } = reducePoints(
    new LightSummarizer(),
    createPoints(entries)
  );
  return assessTarget(routeLight.illuminance, target);
}

test.each([
  ['bright and even', [400, 500, 600], 'met'],
  ['exactly on both limits', [300, 600, 600], 'met'],
  ['too dim', [400, 400, 400], 'missed'],
  ['uneven', [200, 800, 800], 'missed'],
  ['bright but has two spots', [600, 600], 'undetermined'],
])(
  'an office that is %s gets its verdict',
  (_name, levels, expectedVerdict) => {
    expect(assessLevels(levels).verdict).toBe(expectedVerdict);
  }
);

test('in a dim room, values below the target mean fall short', () => {
  expect(assessLevels([400, 400, 400]).shortfallLux).toBeCloseTo(500);
});

test('in a bright room, values below the uniformity limit fall short', () => {
  expect(assessLevels([200, 800, 800]).shortfallLux).toBeCloseTo(360);
});

test('on a street, values below the minimum fall short', () => {
  expect(
    assessLevels([0, 2, 3], DEFAULT_ROUTE_TARGET).shortfallLux
  ).toBeCloseTo(1);
});

describe('a custom target', () => {
  const fields = { meanLevel: '7,5', minLevel: '', minUniformity: '0.4' };

  test('accepts a decimal comma and an empty limit', () => {
    expect(createCustomTargetSchema('lux').parse(fields)).toMatchObject({
      meanLux: 7.5,
      minLux: null,
      minUniformity: 0.4,
    });
  });

  test('is converted from foot-candles to lux', () => {
    expect(
      createCustomTargetSchema('footCandle').parse(fields).meanLux
    ).toBeCloseTo(80.73);
  });

  test.each([
    ['meanLevel', ''],
    ['meanLevel', '1,000'],
    ['minLevel', 'bright'],
    ['minUniformity', '1.5'],
  ])('rejects %s "%s"', (name, text) => {
    const { error } = createCustomTargetSchema('lux').safeParse({
      ...fields,
      [name]: text,
    });

    expect(error.issues[0].path).toEqual([name]);
  });
});
