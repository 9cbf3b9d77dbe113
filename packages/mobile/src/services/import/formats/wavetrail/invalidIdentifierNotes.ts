// The notes about identifiers whose digits a spreadsheet has removed.
import { formatCount } from '../../../../helpers/formatNumber';
import type { Measurement } from '../../../../models/reading';
import type { CsvColumn } from '../../../surveyFile/columns';
import type { RowNote } from '../../ImportFormat';
import { isValidMnc } from '../../validateMeasurement';
import type { WavetrailRow } from './parseText';

function createNote(column: CsvColumn, label: string, cause: string): RowNote {
  return {
    severity: 'warning',
    formatText: (rowCount, firstRow) =>
      `The ${label} is unknown in ${formatCount(rowCount, 'row')}, because ${cause} (“${firstRow.getToken(column)}” on line ${firstRow.lineNumber} of ${firstRow.fileName}). To get it back, import the original file.`,
  };
}

const CELL_ID_NOTE = createNote(
  'cell_id',
  'cell ID',
  'a spreadsheet has rounded it'
);

const MNC_NOTE = createNote(
  'mnc',
  'network code (MNC)',
  'it has lost its leading zeros or is not a code'
);

/** `measurement` is what was parsed from `row`. */
export function listInvalidIdentifierNotes(
  row: WavetrailRow,
  measurement: Measurement
): RowNote[] {
  const notes: RowNote[] = [];
  if ('cellDetail' in measurement) {
    const { cellId, mnc } = measurement.cellDetail;
    if (cellId === '' && row.getToken('cell_id') !== '') {
      notes.push(CELL_ID_NOTE);
    }
    if (mnc !== '' && !isValidMnc(mnc)) {
      notes.push(MNC_NOTE);
    }
  }
  return notes;
}
