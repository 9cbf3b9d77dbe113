import { range } from 'd3-array';

import { ORIGIN } from '../../../../test/factories';
import { offsetCoordinate } from '../../../helpers/geometry';
import { Odometer } from '../odometer';

function measureDistanceM(offsetsM) {
  const odometer = new Odometer();
  for (const [eastM, northM] of offsetsM) {
    odometer.addPosition({
      ...offsetCoordinate(ORIGIN, eastM, northM),
      accuracyM: 5,
      speedMps: null,
    });
  }
  return odometer.distanceM;
}

it('adds nothing for jitter while standing still', () => {
  const offsetsM = range(600).map(index => [
    4 * Math.cos(index * 2),
    4 * Math.sin(index * 2),
  ]);

  expect(measureDistanceM(offsetsM)).toBe(0);
});

it('adds up a walk whose steps are smaller than the accuracy', () => {
  const offsetsM = range(1001).map(index => [1.4 * index, 0]);

  expect(measureDistanceM(offsetsM)).toBeCloseTo(1400);
});
