import { expect, test } from 'vitest';

import { joinFleetRequestSchema } from '../api/fleets';

test('a token typed with 0 and 1 is read with O and I', () => {
  const { fleetToken } = joinFleetRequestSchema.parse({
    fleetToken: '01sef-eg2fx',
    pin: '123456',
  });

  expect(fleetToken).toBe('OISEFEG2FX');
});
