// The WiFi signal type.
import type { MetricDisplay, ScanDefinition } from '../SignalDefinition';
import { addMeanings, SCAN_SCALE } from '../valueClasses';
import { WIFI_TARGETS } from './wifiTargets';

const WIFI_SCALE = addMeanings(SCAN_SCALE, [
  'Too weak to connect',
  'The connection will drop',
  'Browsing may be slow; calls will break up',
  'Browsing works, and usually video',
  'Video calls work well',
  'Strong enough for anything',
]);

export const WIFI_METRIC_DISPLAY: MetricDisplay = {
  label: 'WiFi strength',
  description:
    'The received power (RSSI) of the strongest access point. Closer to zero is stronger; calls and video want about −67 dBm.',
  getScale: () => WIFI_SCALE,
  heatSymbolClasses: [],
};

export const WIFI_DEFINITION: ScanDefinition = {
  label: 'WiFi',
  noun: 'WiFi',
  description: 'Access points, levels and channels',
  metrics: ['wifi'],
  defaultMetric: 'wifi',
  readingStatuses: ['fresh', 'stale', 'outOfRange'],
  unusableValueLabel: 'Stale',
  coverageHoleNoun: 'dead zone',
  pointMeasurementMessage: 'Waiting for a fresh scan…',
  isSampleAveraged: false,
  isStaleValueContinued: true,
  usesMicrophone: false,
  hasCarriers: false,
  hasNetworkNames: true,
  hasDaylightPeriods: false,
  hasBackgroundLogging: false,
  hasCommunityLayer: false,
  targets: WIFI_TARGETS,
  hasNoSignal: sample => sample.value === null && !sample.isAboveRange,
  transmitterNoun: 'access point',
  unnamedTransmitterLabel: 'Hidden network',
};
