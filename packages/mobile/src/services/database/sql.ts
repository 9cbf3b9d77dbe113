// Builds the repetitive parts of SQL statements. Values are always bound.
import type { SqlValue } from '../../platform/Storage';
import type { Transaction } from './transaction';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

/** Follows IN. Its one parameter is a JSON array of integers or strings. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Uses loops, because flatMap is slow for an import's thousands of values. */
function listParameters<Column extends string>(
  columns: readonly Column[],
  rows: Partial<Record<Column, SqlValue>>[]
): SqlValue[] {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) {
      parameters.push(row[column] ?? null);
    }
  }
  return parameters;
}

/** Inserts `columns` of each of `rows`, in as few statements as possible. */
export async function insertRows<Column extends string>(
  transaction: Transaction,
  table: string,
  columns: readonly Column[],
  rows: Partial<Record<Column, SqlValue>>[],
  conflictClause: string = ''
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += maxRowCount) {
    const batch = rows.slice(start, start + maxRowCount);
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join(',')})
       VALUES ${batch.map(() => rowPlaceholders).join(',')} ${conflictClause}`,
      listParameters(columns, batch)
    );
  }
}
