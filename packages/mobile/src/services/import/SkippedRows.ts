// Counts the rows that an import skips, by file and reason.
import type { SkippedRowGroup } from './ImportResult';

const MAX_LINE_NUMBER_COUNT = 5;

/** Skips the row that is being parsed. The message is written for the user. */
export class InvalidRowError extends Error {}

export class SkippedRows {
  private readonly groupsByKey = new Map<string, SkippedRowGroup>();

  addRow(fileName: string, lineNumber: number, reason: string): void {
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

  listGroups(): SkippedRowGroup[] {
    return [...this.groupsByKey.values()].sort(
      (first, second) => second.rowCount - first.rowCount
    );
  }
}
