// This build embeds its WebAssembly, which Jest's React Native environment cannot load from a file.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqliteConnection, SqliteValue } from '@/services/device/types';

export async function openMemorySqlite(): Promise<SqliteConnection & { close(): void }> {
  const database = new (await initSqlJs()).Database();
  return {
    close: () => database.close(),
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => ({ changes: database.run(source, parameters).getRowsModified() }),
    async getAllAsync<Row>(source: string, parameters: SqliteValue[]) {
      const [{ columns = [], values = [] } = {}] = database.exec(source, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row);
    },
  };
}
