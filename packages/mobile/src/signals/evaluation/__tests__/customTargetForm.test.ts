import { DEFAULT_ROOM_TARGET } from '../../light/lightTargets';
import { createCustomTargetForm } from '../customTargetForm';

describe('a custom lighting target', () => {
  function parseFields(overrides = {}, lightUnit = 'lux') {
    const { schema } = createCustomTargetForm(
      DEFAULT_ROOM_TARGET,
      'light',
      lightUnit
    );
    return schema.safeParse({
      meanLux: '7,5',
      minLux: '',
      minUniformity: '0.4',
      ...overrides,
    });
  }

  test('accepts a decimal comma and an empty limit', () => {
    expect(parseFields().data).toMatchObject({
      meanLux: 7.5,
      minLux: null,
      minUniformity: 0.4,
    });
  });

  test('is converted from foot-candles to lux', () => {
    expect(parseFields({}, 'footCandle').data.meanLux).toBeCloseTo(80.73);
  });

  test('rejects a minimum above its mean', () => {
    expect(parseFields({ minLux: '8' }).error.issues).toMatchObject([
      { path: ['minLux'], message: 'The minimum can’t be above the mean.' },
    ]);
  });

  test.each([
    ['meanLux', ''],
    ['meanLux', '1,000'],
    ['minLux', 'bright'],
    ['minUniformity', '1.5'],
  ])('rejects %s "%s"', (name, text) => {
    expect(parseFields({ [name]: text }).error.issues[0].path).toEqual([name]);
  });
});

describe('a custom level target', () => {
  function parseFields(metric, fields) {
    const { schema, defaultTexts } = createCustomTargetForm(
      null,
      metric,
      'lux'
    );
    return schema.safeParse({ ...defaultTexts, ...fields });
  }

  test.each(['-70', '−70', '70'])('reads "%s" as −70 dBm', level => {
    expect(parseFields('ble', { level }).data).toMatchObject({
      kind: 'minimum',
      level: -70,
      requiredShare: 0.95,
    });
  });

  test('is a maximum for sound', () => {
    expect(parseFields('sound', { level: '65' }).data).toMatchObject({
      kind: 'maximum',
      level: 65,
    });
  });

  test.each([
    ['level', ''],
    ['level', '-10'],
    ['requiredPercent', '0'],
    ['requiredPercent', '101'],
  ])('rejects %s "%s"', (name, text) => {
    expect(
      parseFields('ble', { level: '-70', [name]: text }).error.issues
    ).toMatchObject([
      { path: [name], message: expect.stringMatching(/^Enter/) },
    ]);
  });
});
