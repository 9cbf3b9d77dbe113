// Reads the network code of a log that writes MCC and MNC as integers, so that
// 01 and 001 are both 1.
import { formatCarrierCode } from '@wavetrail/shared';

import type { CsvRow } from '../../csv/CsvRow';
import type { RowNote } from '../../ImportFormat';
import { getIdentifier } from './logFields';

/** The countries whose networks below 100 have three digits too, as in 334-020. */
const THREE_DIGIT_MNC_MCCS = new Set([
  302, 310, 311, 312, 313, 314, 315, 316, 330, 334, 338, 344, 346, 352, 356,
  360, 365, 366, 708, 722, 732, 750,
]);

const PLMN_PATTERN = /^(\d{3})-(\d{2,3})$/;

const LEADING_ZERO_NOTE: RowNote = {
  severity: 'info',
  formatText: (_, firstRow) =>
    `The log drops the leading zeros of network codes. They were restored as is usual in each country, as in ${formatCarrierCode(parseCarrierCode(firstRow))}.`,
};

/** Returns MCC and MNC joined, or '' if either is unknown. */
export function parseCarrierCode(row: CsvRow): string {
  const plmnMatch = PLMN_PATTERN.exec(row.getToken('plmn'));
  if (plmnMatch) {
    return plmnMatch[1] + plmnMatch[2];
  }
  const mcc = getIdentifier(row, 'mcc', 'networkCodePart');
  const mnc = getIdentifier(row, 'mnc', 'networkCodePart');
  if (!mcc || mnc === null) {
    return '';
  }
  const mncDigitCount = THREE_DIGIT_MNC_MCCS.has(mcc) ? 3 : 2;
  return (
    String(mcc).padStart(3, '0') + String(mnc).padStart(mncDigitCount, '0')
  );
}

export function listCarrierCodeNotes(row: CsvRow): RowNote[] {
  const isRestored =
    !PLMN_PATTERN.test(row.getToken('plmn')) &&
    parseCarrierCode(row).slice(3).length > row.getToken('mnc').length;
  return isRestored ? [LEADING_ZERO_NOTE] : [];
}
