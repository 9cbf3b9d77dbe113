// The public list of mobile country codes (MCC) and network codes (MNC).
import { all as listOperators } from 'mcc-mnc-list';

const MCC_LENGTH = 3;

/** Includes 001 for test networks and 999 for private ones. */
const ASSIGNED_MCCS = new Set(listOperators().map(({ mcc }) => mcc));

/** Reversed, so that the first record wins where territories share a code. */
const NAMES_BY_CODE = new Map(
  listOperators()
    .toReversed()
    .map(({ mcc, mnc, brand, operator }) => [mcc + mnc, brand || operator])
);

export function hasAssignedMcc(carrierCode: string): boolean {
  return ASSIGNED_MCCS.has(carrierCode.slice(0, MCC_LENGTH));
}

/** Returns '' for an unlisted code. */
export function getRegisteredName(carrierCode: string): string {
  return NAMES_BY_CODE.get(carrierCode) ?? '';
}
