// Counts the imported rows whose identifiers a spreadsheet has damaged, and
// writes the notes that tell the user.
import { formatCount } from '../../../../helpers/formatNumber';
import type { Measurement } from '../../../../models/reading';
import type { CsvRow } from '../../csv/CsvRow';

const DESCRIPTIONS = {
  cell_id: { label: 'cell ID', cause: 'a spreadsheet has rounded it' },
  mnc: {
    label: 'network code (MNC)',
    cause: 'it has lost its leading zeros or is not a code',
  },
};

type IdentifierColumn = keyof typeof DESCRIPTIONS;

export class LostIdentifiers {
  private readonly lossesByColumn = new Map<
    IdentifierColumn,
    { firstRow: CsvRow; rowCount: number }
  >();

  /** `measurement` is what was parsed from `row`. */
  checkRow(row: CsvRow, measurement: Measurement): void {
    if (measurement.type === 'cellular') {
      this.checkField(row, 'cell_id', measurement.cellDetail.cellId);
      this.checkField(row, 'mnc', measurement.cellDetail.mnc);
    }
  }

  listNotes(): string[] {
    return [...this.lossesByColumn].map(([column, { firstRow, rowCount }]) => {
      const { label, cause } = DESCRIPTIONS[column];
      // A second import would link to the stored readings, so they must go first.
      return `The ${label} is unknown in ${formatCount(rowCount, 'row')}, because ${cause} (“${firstRow.getToken(column)}” on line ${firstRow.lineNumber} of ${firstRow.fileName}). To get it back, delete what you have just imported and import the original file.`;
    });
  }

  private checkField(
    row: CsvRow,
    column: IdentifierColumn,
    identifier: string
  ): void {
    if (identifier === '' && row.getToken(column) !== '') {
      const loss = this.lossesByColumn.get(column) ?? {
        firstRow: row,
        rowCount: 0,
      };
      loss.rowCount += 1;
      this.lossesByColumn.set(column, loss);
    }
  }
}
