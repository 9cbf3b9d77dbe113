// Opens a real SQLite database in memory, for tests and command-line tools.
import type { SqlConnection } from '../src/platform/Storage';

// Jest's own require cannot load this WebAssembly module.
const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(__filename);
let sqliteModule;

/** The first call takes real time, which Jest's fake timers do not advance. */
export function loadSqliteModule() {
  sqliteModule ??= nodeRequire('@sqlite.org/sqlite-wasm').default();
  return sqliteModule;
}

export async function openMemoryConnection(): Promise<SqlConnection> {
  const sqlite = await loadSqliteModule();
  const database = new sqlite.oo1.DB(':memory:');
  return {
    async execute(sql, parameters = []) {
      try {
        const columnNames = [];
        // Array rows are faster: object rows decode the names for every row.
        const rows = database.exec({
          sql,
          bind: parameters.length > 0 ? parameters : undefined,
          columnNames,
          rowMode: 'array',
          returnValue: 'resultRows',
        });
        return Array.from(rows, values =>
          Object.fromEntries(
            columnNames.map((name, index) => [name, values[index]])
          )
        );
      } catch (error) {
        // Under Jest, SQLite's errors and rows come from another realm.
        throw new Error(error.message);
      }
    },
  };
}
