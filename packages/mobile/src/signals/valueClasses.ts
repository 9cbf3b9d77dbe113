// Sorts values into named, coloured classes, for the map, paths and ratings.
import type { DaylightPeriod, Metric, NetworkType } from '@wavetrail/shared';
import { bisectRight } from 'd3-array';
import { interpolatePlasma } from 'd3-scale-chromatic';

import type { CellDetail } from '../models/reading';
import { NETWORK_TYPE_LABELS } from './labels';

export type ClassShape = 'square' | 'cross' | 'diamond';

export interface ValueClass {
  label: string;
  /** In the form `#RRGGBB`. */
  color: string;
  shape: ClassShape;
}

/** `classes[i]` holds the values from `breaks[i - 1]` up to `breaks[i]`. */
export interface ValueScale {
  breaks: number[];
  classes: ValueClass[];
  /** True if a lower value is worse, as it is for everything but sound. */
  isLowWorse: boolean;
  noSignalClass: ValueClass;
}

export const NO_SERVICE_CLASS: ValueClass = {
  label: NETWORK_TYPE_LABELS.none,
  color: '#111114',
  shape: 'cross',
};

function createScale(
  breaks: number[],
  labels: string[],
  colors: string[],
  isLowWorse: boolean = true
): ValueScale {
  const classes = labels.map((label, index): ValueClass => ({
    label,
    color: colors[index],
    shape: 'square',
  }));
  return { breaks, classes, isLowWorse, noSignalClass: NO_SERVICE_CLASS };
}

// From ColorBrewer's colour-blind-safe red-yellow-blue ramp, without its pale
// centre, which a light map would hide.
const SIX_COLORS = [
  '#C82227',
  '#F57748',
  '#FDC476',
  '#A0D0E4',
  '#5D91C3',
  '#3D58AE',
];
const FIVE_COLORS = [...SIX_COLORS.slice(0, 3), ...SIX_COLORS.slice(4)];

function createStrengthScale(breaks: number[]): ValueScale {
  const labels = [
    'Very poor',
    'Poor',
    'Fair',
    'Good',
    'Very good',
    'Excellent',
  ];
  return createScale(breaks, labels, SIX_COLORS);
}

function createQualityScale(breaks: number[]): ValueScale {
  const labels = ['Very poor', 'Poor', 'Fair', 'Good', 'Excellent'];
  return createScale(breaks, labels, FIVE_COLORS);
}

const RSRP_SCALE = createStrengthScale([-115, -105, -95, -85, -75]);
const SCAN_SCALE: ValueScale = {
  ...createStrengthScale([-90, -80, -70, -60, -50]),
  noSignalClass: { ...NO_SERVICE_CLASS, label: 'Out of range' },
};

const SCALES: Record<Exclude<Metric, 'light'>, ValueScale> = {
  signalStrength: RSRP_SCALE,
  rsrp: RSRP_SCALE,
  rsrq: createQualityScale([-17, -14, -11, -8]),
  rssi: createStrengthScale([-105, -95, -85, -75, -65]),
  sinr: createQualityScale([-1, 4, 12, 19]),
  wifi: SCAN_SCALE,
  ble: SCAN_SCALE,
  sound: createScale(
    [45, 55, 65, 75, 85],
    ['Very quiet', 'Quiet', 'Moderate', 'Loud', 'Very loud', 'Extremely loud'],
    [...SIX_COLORS].reverse(),
    false
  ),
};

// Half a decade a class. Each period has the whole ramp, so that 1, 3, 10 and
// 30 lx differ as clearly after dark as 1,000 and 30,000 lx do in daylight.
const LIGHT_SCALES: Record<DaylightPeriod, ValueScale> = {
  afterDark: createScale(
    [1, 3, 10, 30, 100],
    [
      'Unlit',
      'Dimly lit',
      'Side street',
      'Main road',
      'Floodlit',
      'Indoor level',
    ],
    [0.14, 0.4, 0.6, 0.76, 0.88, 0.98].map(interpolatePlasma)
  ),
  daylight: createScale(
    [100, 300, 1000, 3000, 10_000, 30_000],
    [
      'Dim',
      'Living room',
      'Office',
      'Overcast',
      'Shade',
      'Bright daylight',
      'Full sun',
    ],
    [0.14, 0.31, 0.46, 0.6, 0.74, 0.87, 0.98].map(interpolatePlasma)
  ),
};

export const LEGACY_ONLY_CLASS: ValueClass = {
  label: '2G/3G only',
  color: '#8E70C4',
  shape: 'diamond',
};

/** For a reading that is stale or covered, or that lacks the metric. */
export const NO_VALUE_CLASS: ValueClass = {
  label: 'No value',
  color: '#98989E',
  shape: 'square',
};

function createNetworkClass(
  networkType: NetworkType,
  color: string
): ValueClass {
  return { label: NETWORK_TYPE_LABELS[networkType], color, shape: 'square' };
}

// The colours are from the colour-blind-safe Okabe-Ito palette.
const LTE_CLASS = createNetworkClass('LTE', '#0072B2');
const NSA_CLASS: ValueClass = {
  label: '5G NSA',
  color: '#56B4E9',
  shape: 'square',
};

export const NETWORK_TYPE_CLASSES: Record<NetworkType, ValueClass> = {
  NR: createNetworkClass('NR', '#009E73'),
  // A heat cell counts 5G NSA under its LTE anchor.
  LTE: { ...LTE_CLASS, label: 'LTE / 5G NSA' },
  '3G': createNetworkClass('3G', '#E69F00'),
  '2G': createNetworkClass('2G', '#CC79A7'),
  unknown: createNetworkClass('unknown', NO_VALUE_CLASS.color),
  none: NO_SERVICE_CLASS,
};

/** The classes of single readings, which tell 5G NSA from LTE. */
export const READING_NETWORK_CLASSES = Object.values(
  NETWORK_TYPE_CLASSES
).flatMap(valueClass =>
  valueClass === NETWORK_TYPE_CLASSES.LTE ? [NSA_CLASS, LTE_CLASS] : valueClass
);

export function getNetworkClass({
  networkType,
  nrRsrp,
}: Pick<CellDetail, 'networkType' | 'nrRsrp'>): ValueClass {
  if (networkType !== 'LTE') {
    return NETWORK_TYPE_CLASSES[networkType];
  }
  return nrRsrp === null ? LTE_CLASS : NSA_CLASS;
}

export function getValueScale(
  metric: Metric,
  daylightPeriod: DaylightPeriod | null = null
): ValueScale {
  return metric === 'light'
    ? LIGHT_SCALES[daylightPeriod ?? 'daylight']
    : SCALES[metric];
}

export function getValueClass(scale: ValueScale, value: number): ValueClass {
  return scale.classes[bisectRight(scale.breaks, value)];
}

/** `hasNoSignal` says what a null `value` means. */
export function getRating(
  scale: ValueScale,
  value: number | null,
  hasNoSignal: boolean
): ValueClass {
  if (value === null) {
    return hasNoSignal ? scale.noSignalClass : NO_VALUE_CLASS;
  }
  return getValueClass(scale, value);
}

export function applyOpacity(valueClass: ValueClass, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return valueClass.color + alpha.padStart(2, '0');
}
