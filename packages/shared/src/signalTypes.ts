// The kinds of signal that can be recorded, and the cellular network types.

export const SIGNAL_TYPES = [
  'cellular',
  'wifi',
  'ble',
  'sound',
  'light',
] as const;

export type SignalType = (typeof SIGNAL_TYPES)[number];

/** `none` marks a reading taken without service. */
export const NETWORK_TYPES = [
  'NR',
  'LTE',
  '3G',
  '2G',
  'unknown',
  'none',
] as const;

export type NetworkType = (typeof NETWORK_TYPES)[number];

export function isLegacyNetworkType(networkType: NetworkType | null): boolean {
  return networkType === '2G' || networkType === '3G';
}
