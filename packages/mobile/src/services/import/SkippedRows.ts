// Counts the rows that an import skips, by file and reason.
import type { SkippedRowGroup } from './ImportResult';

const MAX_LINE_NUMBER_COUNT = 5;

/** Skips the row that is being parsed. The message is written for the user. */
export class InvalidRowError extends Error {}

interface RowLocation {
  fileName: string;
  lineNumber: number;
}

export class SkippedRows {
  private readonly groupsByKey = new Map<string, SkippedRowGroup>();

  /** Counts `rows` as skipped if `operation` throws InvalidRowError. */
  skipIfInvalid(rows: RowLocation[], operation: () => void): void {
    try {
      operation();
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      for (const row of rows) {
        this.addRow(row, error.message);
      }
    }
  }

  listGroups(): SkippedRowGroup[] {
    return [...this.groupsByKey.values()].sort(
      (first, second) => second.rowCount - first.rowCount
    );
  }

  private addRow({ fileName, lineNumber }: RowLocation, reason: string): void {
    const key = `${fileName}\n${reason}`;
    const group = this.groupsByKey.get(key) ?? {
      reason,
      rowCount: 0,
      firstLineNumbers: [],
      fileName,
    };
    this.groupsByKey.set(key, group);
    group.rowCount += 1;
    if (group.firstLineNumbers.length < MAX_LINE_NUMBER_COUNT) {
      group.firstLineNumbers.push(lineNumber);
    }
  }
}
