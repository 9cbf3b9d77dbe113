// Groups streamed rows by a key, within a sliding window that bounds memory.
import { UserFacingError } from '../../../helpers/errors';
import type { CsvRow } from './CsvRow';

const WINDOW_ROW_COUNT = 3000;
/** The keys of the first groups are enough to detect a file in another order. */
const MAX_TRACKED_KEY_COUNT = 1000;
/** A few late rows, as after a clock change, do not reject a file. */
const MAX_SPLIT_GROUP_COUNT = 50;

export class RowGrouper {
  /** In the order of each group's first row. */
  private readonly openGroups = new Map<string, CsvRow[]>();
  private openRowCount = 0;
  private closedGroupCount = 0;
  private readonly trackedKeys = new Set<string>();
  private splitGroupCount = 0;

  constructor(private readonly getGroupKey: (row: CsvRow) => string) {}

  /** Returns the groups that have left the window. */
  addRows(rows: CsvRow[]): CsvRow[][] {
    for (const row of rows) {
      const key = this.getGroupKey(row);
      const group = this.openGroups.get(key);
      if (group) {
        group.push(row);
      } else {
        this.assertRowOrder(key, row);
        this.openGroups.set(key, [row]);
      }
    }
    this.openRowCount += rows.length;
    return this.closeGroups(WINDOW_ROW_COUNT);
  }

  flushGroups(): CsvRow[][] {
    return this.closeGroups(0);
  }

  /** Split groups would import as partial readings, so their file is rejected. */
  private assertRowOrder(newKey: string, { fileName }: CsvRow): void {
    this.splitGroupCount += Number(this.trackedKeys.delete(newKey));
    if (this.splitGroupCount > MAX_SPLIT_GROUP_COUNT) {
      throw new UserFacingError(
        `The rows of ${fileName} are not in time order, so its readings would be incomplete. Sort it by time, or import the original file.`
      );
    }
  }

  private closeGroups(maxOpenRowCount: number): CsvRow[][] {
    const closedGroups: CsvRow[][] = [];
    for (const [key, group] of this.openGroups) {
      if (this.openRowCount <= maxOpenRowCount) {
        break;
      }
      this.openGroups.delete(key);
      this.openRowCount -= group.length;
      this.closedGroupCount += 1;
      if (this.closedGroupCount <= MAX_TRACKED_KEY_COUNT) {
        this.trackedKeys.add(key);
      }
      closedGroups.push(group);
    }
    return closedGroups;
  }
}
