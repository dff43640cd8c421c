import type { Settings } from '../domain/types';
import type { Database } from './schema';

const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  syncEnabled: false,
  lastSyncAt: null,
  appearance: 'system',
  homeFilter: 'all',
  homeSort: 'recent',
  hideClosed: false,
};

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('setting').selectAll().execute();
  const entries = rows.map(({ name, value }) => [name, JSON.parse(value) as unknown] as const);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  if (rows.length > 0) {
    await database.replaceInto('setting').values(rows).execute();
  }
}
