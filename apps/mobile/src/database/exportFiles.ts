import { sql } from 'kysely';

import { buildCsv, type CsvRow } from '../domain/csv';
import { getToday } from '../domain/dates';
import type { FileSystem } from '../services/types';
import { selectReviews } from './reviewQueries';
import type { Database } from './schema';

/** One row for each dish entry, and one for each review without dishes. */
function listCsvRows(database: Database): Promise<CsvRow[]> {
  return selectReviews(database)
    .leftJoin('dishEntry', 'dishEntry.reviewId', 'review.id')
    .select([
      'restaurant.name as restaurant',
      'kind',
      sql<string>`iif(closed, 'true', 'false')`.as('closed'),
      'visitDate as visit_date',
      'mode',
      'review.rating',
      'forWhom as for_whom',
      'worked',
      'skip',
      'notes',
      'dishEntry.name as dish',
      'verdict',
      'dishEntry.rating as dish_rating',
    ])
    .orderBy('dishEntry.position')
    .execute();
}

export async function deleteExports(files: FileSystem): Promise<void> {
  for (const { name } of await files.listFiles(files.exportsDirectory)) {
    await files.deleteFile(`${files.exportsDirectory}/${name}`);
  }
}

/** Replaces earlier exports with a CSV file of every review, and returns its path. */
export async function writeExport(database: Database, files: FileSystem): Promise<string> {
  const csv = buildCsv(await listCsvRows(database));
  const path = `${files.exportsDirectory}/reviews-${getToday()}.csv`;
  await deleteExports(files);
  await files.writeTextFile(path, csv);
  return path;
}
