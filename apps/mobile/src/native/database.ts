import { openAsync } from '@op-engineering/op-sqlite';

import type { DatabaseConnection } from '../services/types';

export async function openDatabase(): Promise<DatabaseConnection> {
  const database = await openAsync({ name: 'aftertaste.sqlite' });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, [...parameters]);
      return rows;
    },
  };
}
