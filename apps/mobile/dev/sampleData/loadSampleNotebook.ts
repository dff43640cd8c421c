import type { Database } from '../../src/database/schema';
import { insertNotebook, type SampleRestaurant } from './insertNotebook';
import sampleNotebook from './sampleNotebook.json';

/** Adds 14 fictional restaurants with fixed ids and with visit dates relative to today. */
export function loadSampleNotebook(database: Database): Promise<void> {
  return insertNotebook(database, sampleNotebook as SampleRestaurant[]);
}
