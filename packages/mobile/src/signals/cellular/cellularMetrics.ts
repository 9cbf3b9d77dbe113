// The names, explanations and classes of the cellular metrics.
import type { CellularMetric, NetworkType } from '@wavetrail/shared';

import type { MetricDisplay } from '../SignalDefinition';
import {
  addMeanings,
  createQualityScale,
  createStrengthScale,
  MOSTLY_LEGACY_CLASS,
  NO_SERVICE_CLASS,
} from '../valueClasses';

const RSRP_SCALE = addMeanings(
  createStrengthScale([-115, -105, -95, -85, -75]),
  [
    'Calls often fail; data barely works',
    'Calls may drop; video will stall',
    'Calls and browsing work; video may pause',
    'Calls, browsing and video work well',
    'Strong enough for video calls, often indoors too',
    'Strong enough for anything, indoors too',
  ]
);
const QUALITY_MEANINGS = [
  'Heavy interference; connections may drop',
  'Interference will slow data down',
  'Some interference; data is usable',
  'Little interference; good for fast data',
  'A clean signal; best for fast data',
];
const RSRQ_SCALE = addMeanings(
  createQualityScale([-17, -14, -11, -8]),
  QUALITY_MEANINGS
);
const RSSI_SCALE = addMeanings(
  createStrengthScale([-105, -95, -85, -75, -65]),
  [
    'Too little power for a connection',
    'Little power; calls often fail',
    'Modest power; calls may drop',
    'Enough power, unless it is interference',
    'Ample power, unless it is interference',
    'A transmitter is close by',
  ]
);
const SINR_SCALE = addMeanings(
  createQualityScale([-1, 4, 12, 19]),
  QUALITY_MEANINGS
);

/** For a metric that 2G and 3G cells do not report. */
const LTE_SYMBOL_CLASSES = [NO_SERVICE_CLASS, MOSTLY_LEGACY_CLASS];

export const CELLULAR_METRIC_DISPLAYS: Record<CellularMetric, MetricDisplay> = {
  rsrp: {
    label: 'RSRP',
    description:
      'How strong the LTE or 5G signal from your cell is: the usual measure of coverage. Closer to zero is stronger.',
    getScale: () => RSRP_SCALE,
    heatSymbolClasses: LTE_SYMBOL_CLASSES,
  },
  rsrq: {
    label: 'RSRQ',
    description:
      'How clean the LTE or 5G signal is. It falls when the cell is busy or other cells interfere.',
    getScale: () => RSRQ_SCALE,
    heatSymbolClasses: LTE_SYMBOL_CLASSES,
  },
  rssi: {
    label: 'RSSI',
    description:
      'All the power on the channel, including noise and other cells.',
    getScale: () => RSSI_SCALE,
    heatSymbolClasses: LTE_SYMBOL_CLASSES,
  },
  sinr: {
    label: 'SINR',
    description:
      'How far the signal stands above noise and interference: the best guide to data speed.',
    getScale: () => SINR_SCALE,
    heatSymbolClasses: LTE_SYMBOL_CLASSES,
  },
  signalStrength: {
    label: 'Signal strength',
    description:
      'The strength of whichever network served the phone. 3G reads about 20 dB higher than LTE in the same place.',
    getScale: () => RSRP_SCALE,
    heatSymbolClasses: [NO_SERVICE_CLASS],
  },
};

const STRENGTH_LABEL = CELLULAR_METRIC_DISPLAYS.signalStrength.label;

/** What the serving strength is on each network type. */
export const STRENGTH_LABELS: Record<NetworkType, string> = {
  NR: `${STRENGTH_LABEL} (RSRP)`,
  LTE: `${STRENGTH_LABEL} (RSRP)`,
  '3G': `${STRENGTH_LABEL} (RSCP)`,
  '2G': `${STRENGTH_LABEL} (RSSI)`,
  unknown: STRENGTH_LABEL,
  none: STRENGTH_LABEL,
};
