// Sorts values into named, coloured classes, for the map, paths and ratings.
import type { NetworkType } from '@wavetrail/shared';

import type { CellDetail } from '../models/cellDetail';
import type { SeriesPoint } from '../models/series';
import { NETWORK_TYPE_LABELS } from './labels';

export type ClassShape =
  'square' | 'notchedSquare' | 'cross' | 'diamond' | 'triangle';

export interface ValueClass {
  label: string;
  /** In the form `#RRGGBB`. */
  color: string;
  shape: ClassShape;
  /** What a value of the class means for a person. */
  meaning?: string;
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
  meaning: 'No calls, texts or data',
};

export function createScale(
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

/** `meanings` has one entry for each of the scale's classes. */
export function addMeanings(scale: ValueScale, meanings: string[]): ValueScale {
  return {
    ...scale,
    classes: scale.classes.map((valueClass, index) => ({
      ...valueClass,
      meaning: meanings[index],
    })),
  };
}

// From ColorBrewer's colour-blind-safe red-yellow-blue ramp, without its pale
// centre, which a light map would hide.
export const STRENGTH_COLORS = [
  '#C82227',
  '#F57748',
  '#FDC476',
  '#A0D0E4',
  '#5D91C3',
  '#3D58AE',
];
const QUALITY_COLORS = [
  ...STRENGTH_COLORS.slice(0, 3),
  ...STRENGTH_COLORS.slice(4),
];

export function createStrengthScale(breaks: number[]): ValueScale {
  const labels = [
    'Very poor',
    'Poor',
    'Fair',
    'Good',
    'Very good',
    'Excellent',
  ];
  return createScale(breaks, labels, STRENGTH_COLORS);
}

export function createQualityScale(breaks: number[]): ValueScale {
  const labels = ['Very poor', 'Poor', 'Fair', 'Good', 'Excellent'];
  return createScale(breaks, labels, QUALITY_COLORS);
}

/** WiFi and Bluetooth levels share their classes. */
export const SCAN_SCALE: ValueScale = {
  ...createStrengthScale([-90, -80, -70, -60, -50]),
  noSignalClass: {
    ...NO_SERVICE_CLASS,
    label: 'Out of range',
    meaning: 'Not heard here',
  },
};

export const LEGACY_ONLY_CLASS: ValueClass = {
  label: '2G/3G only',
  color: '#8E70C4',
  shape: 'diamond',
  meaning: 'For calls and texts; data is slow',
};

export const MOSTLY_LEGACY_CLASS: ValueClass = {
  ...LEGACY_ONLY_CLASS,
  label: 'Mostly 2G/3G',
};

/** For a reading that is stale or covered, or that lacks the metric. */
export const NO_VALUE_CLASS: ValueClass = {
  label: 'No value',
  color: '#98989E',
  shape: 'square',
};

const COVERED_CLASS: ValueClass = { ...NO_VALUE_CLASS, label: 'Not counted' };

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

export function getValueClass(scale: ValueScale, value: number): ValueClass {
  // A scale has so few breaks that a scan is faster than a binary search.
  let index = 0;
  while (index < scale.breaks.length && value >= scale.breaks[index]) {
    index += 1;
  }
  return scale.classes[index];
}

/** A value, and what it means if it is null. */
export type RatedValue = Pick<
  SeriesPoint,
  'value' | 'readingStatus' | 'hasNoSignal' | 'isAboveRange'
>;

export function getRating(
  scale: ValueScale,
  { value, readingStatus, hasNoSignal, isAboveRange }: RatedValue
): ValueClass {
  if (readingStatus === 'occluded') {
    return COVERED_CLASS;
  }
  if (isAboveRange) {
    return getValueClass(scale, Infinity);
  }
  if (value === null) {
    return hasNoSignal ? scale.noSignalClass : NO_VALUE_CLASS;
  }
  return getValueClass(scale, value);
}

export function applyOpacity(valueClass: ValueClass, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return valueClass.color + alpha.padStart(2, '0');
}
