import type { Database } from '../src/database/schema';
import { updateSettings } from '../src/database/settings';
import type { PreviewOptions } from './previewOptions';
import { loadGeneratedNotebook } from './sampleData/loadGeneratedNotebook';
import { loadSampleNotebook } from './sampleData/loadSampleNotebook';

/** Skips onboarding, and adds the requested reviews unless the notebook already has some. */
export async function loadPreviewNotebook(
  database: Database,
  notebook: NonNullable<PreviewOptions['notebook']>,
): Promise<void> {
  await updateSettings(database, { onboardingDone: true });
  const anyRestaurant = await database
    .selectFrom('restaurant')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyRestaurant !== undefined || notebook === 'empty') {
    return;
  }
  await (notebook === 'sample'
    ? loadSampleNotebook(database)
    : loadGeneratedNotebook(database, notebook));
}
