// Display names for the MCC and MNC codes of the community layer.
import { all as listOperators } from 'mcc-mnc-list';

const MCC_LENGTH = 3;

/** Reversed, so that the first record wins where territories share a code. */
const NAMES_BY_CODE = new Map(
  listOperators()
    .toReversed()
    .map(({ mcc, mnc, brand, operator }) => [mcc + mnc, brand || operator])
);

/** An unlisted code is shown as MCC-MNC. */
export function getCarrierName(code: string): string {
  return (
    NAMES_BY_CODE.get(code) ||
    `${code.slice(0, MCC_LENGTH)}-${code.slice(MCC_LENGTH)}`
  );
}
