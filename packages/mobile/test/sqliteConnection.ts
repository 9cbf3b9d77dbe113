// Opens a real SQLite database in memory, for tests and command-line tools.
import type { SqlConnection } from '../src/platform/Storage';

// Jest's own require cannot load this WebAssembly module.
const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(__filename);
let sqliteModule;

export async function openMemoryConnection(): Promise<SqlConnection> {
  sqliteModule ??= nodeRequire('@sqlite.org/sqlite-wasm').default();
  const sqlite = await sqliteModule;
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
