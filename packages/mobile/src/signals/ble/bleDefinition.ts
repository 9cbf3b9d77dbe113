// The Bluetooth Low Energy signal type.
import type { MetricDisplay, ScanDefinition } from '../SignalDefinition';
import { addMeanings, SCAN_SCALE } from '../valueClasses';

const BLE_SCALE = addMeanings(SCAN_SCALE, [
  'At the edge of range',
  'The connection may drop',
  'Sensors work; audio may skip',
  'A steady connection',
  'Probably in the same room',
  'Probably within reach',
]);

export const BLE_METRIC_DISPLAY: MetricDisplay = {
  label: 'Bluetooth strength',
  description:
    'The received power (RSSI) of the strongest Bluetooth device. Closer to zero is stronger, and usually nearer.',
  getScale: () => BLE_SCALE,
  heatSymbolClasses: [],
};

export const BLE_DEFINITION: ScanDefinition = {
  label: 'Bluetooth',
  noun: 'Bluetooth',
  description: 'Nearby devices and their strength',
  metrics: ['ble'],
  defaultMetric: 'ble',
  readingStatuses: ['fresh', 'stale', 'outOfRange'],
  unusableValueLabel: 'Stale',
  coverageHoleNoun: 'dead zone',
  pointMeasurementMessage: 'Measuring. Hold still…',
  isSampleAveraged: true,
  isStaleValueContinued: true,
  usesMicrophone: false,
  hasCarriers: false,
  hasNetworkNames: false,
  hasDaylightPeriods: false,
  hasBackgroundLogging: false,
  hasCommunityLayer: false,
  targets: {
    kind: 'minimum',
    presets: [],
    defaultTarget: null,
    levelFailureLabel: 'Weak signal',
  },
  hasNoSignal: sample => sample.value === null && !sample.isAboveRange,
  transmitterNoun: 'device',
  unnamedTransmitterLabel: 'Unnamed device',
};
