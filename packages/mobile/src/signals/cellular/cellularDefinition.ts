// The cellular signal type.
import { CELLULAR_METRICS } from '@wavetrail/shared';

import type { SignalDefinition } from '../SignalDefinition';
import { CellularSummarizer } from './CellularSummarizer';
import { CELLULAR_TARGETS } from './cellularTargets';

export const CELLULAR_DEFINITION: SignalDefinition = {
  label: 'Cellular',
  noun: 'cellular',
  description: 'Strength, quality and serving cell',
  metrics: CELLULAR_METRICS,
  defaultMetric: 'rsrp',
  readingStatuses: ['fresh', 'stale', 'outOfRange'],
  unusableValueLabel: 'Stale',
  coverageHoleNoun: 'dead zone',
  pointMeasurementMessage: 'Measuring. Hold still…',
  isSampleAveraged: false,
  isStaleValueContinued: true,
  usesMicrophone: false,
  hasCarriers: true,
  hasNetworkNames: false,
  hasDaylightPeriods: false,
  hasBackgroundLogging: true,
  hasCommunityLayer: true,
  targets: CELLULAR_TARGETS,
  hasNoSignal: sample => sample.networkType === 'none',
  createSummarizer: () => new CellularSummarizer(),
};
