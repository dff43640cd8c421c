import type * as Sqlite from 'node-sqlite3-wasm';

import { openDatabase } from '../../src/native/database';

// op-sqlite resolves with a result object, whose rows are keyed by column name.
jest.mock('@op-engineering/op-sqlite', () => ({
  openAsync() {
    const { Database } = jest.requireActual<typeof Sqlite>('node-sqlite3-wasm');
    const database = new Database();
    return Promise.resolve({
      execute: (sql: string, parameters: string[]) =>
        Promise.resolve().then(() => ({ rowsAffected: 0, rows: database.all(sql, parameters) })),
    });
  },
}));

test('binds the parameters and resolves with the rows', async () => {
  const connection = await openDatabase();

  const rows = await connection.execute('SELECT ? AS name, ? AS area', ["Joe's", null]);

  expect(rows).toEqual([{ name: "Joe's", area: null }]);
});

test('rejects with the SQLite error', async () => {
  const connection = await openDatabase();

  await expect(connection.execute('SELECT * FROM missing', [])).rejects.toThrow('no such table');
});
