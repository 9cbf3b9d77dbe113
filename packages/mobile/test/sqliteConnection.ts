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
        const bind = parameters.length > 0 ? parameters : undefined;
        return Array.from(database.selectObjects(sql, bind), row => ({
          ...row,
        }));
      } catch (error) {
        // Under Jest, SQLite's errors and rows come from another realm.
        throw new Error(error.message);
      }
    },
  };
}
