import { openAsync } from '@op-engineering/op-sqlite';

import { openNotebookDatabase } from '../../src/database/openNotebookDatabase';
import type { DatabaseConnection } from '../../src/services/types';
import { loadPreviewNotebook } from '../loadPreviewNotebook';
import type { PreviewOptions } from '../previewOptions';

declare global {
  interface Window {
    /** Lets an end-to-end test change the database without notifying the app. */
    previewDatabase?: DatabaseConnection;
  }
}

/** Wraps `connection` so that a query of the restaurant list never settles. */
function stallRestaurantQueries(connection: DatabaseConnection): DatabaseConnection {
  return {
    execute: (sql, parameters) =>
      /^select .* from "restaurantListing"/.test(sql)
        ? new Promise(() => {})
        : connection.execute(sql, parameters),
  };
}

export async function openBrowserDatabase(options: PreviewOptions): Promise<DatabaseConnection> {
  if (options.storage === 'unreadable') {
    throw new Error('The preview option storage=unreadable is set');
  }
  const sqlite = await openAsync({ name: 'aftertaste.sqlite' });
  const connection: DatabaseConnection = {
    execute: async (sql, parameters) => (await sqlite.execute(sql, [...parameters])).rows,
  };
  if (options.notebook !== undefined) {
    await loadPreviewNotebook(await openNotebookDatabase(connection), options.notebook);
  }
  window.previewDatabase = connection;
  return options.storage === 'stalled' ? stallRestaurantQueries(connection) : connection;
}
