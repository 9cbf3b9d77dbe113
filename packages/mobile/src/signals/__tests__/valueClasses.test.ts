import { METRICS } from '@wavetrail/shared';

import { getValueScale } from '../signalDefinitions';
import { getValueClass } from '../valueClasses';

test.each(METRICS)('%s has one class more than it has breaks', metric => {
  const { breaks, classes } = getValueScale(metric);

  expect(new Set(classes.map(valueClass => valueClass.color)).size).toBe(
    breaks.length + 1
  );
});

test.each([
  [-140, 'Very poor'],
  [-115, 'Poor'],
  [-95.1, 'Fair'],
  [-44, 'Excellent'],
])('RSRP %d is rated %s', (value, expectedLabel) => {
  expect(getValueClass(getValueScale('rsrp'), value).label).toBe(expectedLabel);
});

test('0, 1, 3, 10 and 30 lx each have their own colour after dark', () => {
  const scale = getValueScale('light', 'afterDark');

  const colors = [0, 1, 3, 10, 30].map(lux => getValueClass(scale, lux).color);

  expect(new Set(colors).size).toBe(5);
});
