import { evaluateRoute } from '../../../../../test/evaluation';
import { createSoundReading } from '../../../../../test/factories';
import { createMinimumTarget } from '../../../../models/target';

describe('a sound route', () => {
  const ROUTE = [
    [15, createSoundReading],
    [5, () => createSoundReading({ value: 80 })],
  ];

  test('has no verdict until it has a target', async () => {
    expect(await evaluateRoute(ROUTE)).toMatchObject({
      verdict: null,
      coverageShare: null,
    });
  });

  test('fails above its maximum', async () => {
    const routeTarget = {
      ...createMinimumTarget('Custom target', 65),
      kind: 'maximum',
    };

    expect((await evaluateRoute(ROUTE, { routeTarget })).sentence).toBe(
      'Target not met: 75% of 400 m stayed within 65 dB; 95% needed'
    );
  });
});
