import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createScanReading,
} from '../../../test/factories';
import { formatPointValue } from '../pointMeasurementLabels';
import { createUnitFormatter } from '../unitFormatter';

const FORMATTER = createUnitFormatter({
  lightUnit: 'lux',
  distanceUnit: 'metric',
});

test.each([
  ['−95 dBm', createCellularReading(), null],
  ['No service', createNoServiceReading(), null],
  [
    'No value',
    createCellularReading({ value: null, readingStatus: 'outOfRange' }),
    null,
  ],
  ['Out of range', createScanReading(), { kind: 'network', name: 'Guest' }],
  ['≥500 lx', createLightReading({ readingStatus: 'saturated' }), null],
])(
  'a point measurement reads "%s"',
  (expectedText, measurement, followedSource) => {
    expect(formatPointValue(measurement, followedSource, FORMATTER)).toBe(
      expectedText
    );
  }
);
