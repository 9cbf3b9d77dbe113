// Builds the repetitive parts of SQL statements. Values are always bound.
import type { SqlValue } from '../../platform/Storage';
import type { Transaction } from './transaction';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

/** Follows IN. Its one parameter is a JSON array of integers or strings. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

type Row<Column extends string> = Partial<Record<Column, SqlValue>>;

/** Uses loops, because flatMap is slow for an import's thousands of values. */
function listParameters<Column extends string>(
  columns: readonly Column[],
  rows: Row<Column>[]
): SqlValue[] {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) {
      parameters.push(row[column] ?? null);
    }
  }
  return parameters;
}

/**
 * Binds a column once if every row has the same value in it, as consecutive
 * readings do in over half of theirs. VALUES always keeps the first column.
 */
async function insertBatch<Column extends string>(
  transaction: Transaction,
  table: string,
  columns: readonly Column[],
  rows: Row<Column>[],
  conflictClause: string
): Promise<void> {
  const [firstRow] = rows;
  const constantColumns = columns
    .slice(1)
    .filter(column => rows.every(row => row[column] === firstRow[column]));
  const varyingColumns = columns.filter(
    column => !constantColumns.includes(column)
  );
  const rowPlaceholders = `(${varyingColumns.map(() => '?').join(',')})`;
  // Without a WHERE, SQLite would parse ON CONFLICT as a join constraint.
  await transaction.execute(
    `INSERT INTO ${table} (${[...constantColumns, ...varyingColumns].join(',')})
     SELECT ${'?,'.repeat(constantColumns.length)} *
     FROM (VALUES ${rows.map(() => rowPlaceholders).join(',')})
     WHERE TRUE ${conflictClause}`,
    listParameters(constantColumns, [firstRow]).concat(
      listParameters(varyingColumns, rows)
    )
  );
}

/** Inserts `columns` of each of `rows`, in as few statements as possible. */
export async function insertRows<Column extends string>(
  transaction: Transaction,
  table: string,
  columns: readonly Column[],
  rows: Row<Column>[],
  conflictClause: string = ''
): Promise<void> {
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += maxRowCount) {
    const batch = rows.slice(start, start + maxRowCount);
    await insertBatch(transaction, table, columns, batch, conflictClause);
  }
}
