// The integers that represent enumerated values in the key of heatAggregates.
// They are stored, so an existing one must never change. 0 represents null.
import {
  NETWORK_TYPES,
  type DaylightPeriod,
  type NetworkType,
  type SignalType,
} from '@wavetrail/shared';

export const SIGNAL_TYPE_KEYS: Record<SignalType, number> = {
  cellular: 1,
  wifi: 2,
  ble: 3,
  sound: 4,
  light: 5,
};

export const NETWORK_TYPE_KEYS: Record<NetworkType, number> = {
  LTE: 1,
  NR: 2,
  '3G': 3,
  '2G': 4,
  unknown: 5,
  none: 6,
};

export const DAYLIGHT_PERIOD_KEYS: Record<DaylightPeriod, number> = {
  daylight: 1,
  afterDark: 2,
};

const NETWORK_TYPES_BY_KEY = new Map(
  NETWORK_TYPES.map(type => [NETWORK_TYPE_KEYS[type], type])
);

export function getNetworkType(networkTypeKey: number): NetworkType | null {
  return NETWORK_TYPES_BY_KEY.get(networkTypeKey) ?? null;
}

/** Returns an SQL expression that maps the text in `column` to its key. */
export function buildKeyExpression(
  column: string,
  keys: Record<string, number>
): string {
  const cases = Object.entries(keys).map(
    ([text, key]) => `WHEN '${text}' THEN ${key}`
  );
  return `CASE ${column} ${cases.join(' ')} ELSE 0 END`;
}
