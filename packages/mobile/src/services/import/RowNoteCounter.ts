// Counts the imported rows that have each note, so that it is shown once.
import type { CsvRow } from './csv/CsvRow';
import type { RowNote } from './ImportFormat';

export class RowNoteCounter {
  private readonly rowsByNote = new Map<
    RowNote,
    { firstRow: CsvRow; rowCount: number }
  >();

  addNotes(row: CsvRow, notes: RowNote[] = []): void {
    for (const note of notes) {
      const rows = this.rowsByNote.get(note) ?? { firstRow: row, rowCount: 0 };
      rows.rowCount += 1;
      this.rowsByNote.set(note, rows);
    }
  }

  formatNotes(severity: RowNote['severity']): string[] {
    return [...this.rowsByNote]
      .filter(([note]) => note.severity === severity)
      .map(([note, { rowCount, firstRow }]) =>
        note.formatText(rowCount, firstRow)
      );
  }
}
