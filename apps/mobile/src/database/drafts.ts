import type { Selectable } from 'kysely';

import type { Draft, StructuredReview } from '../domain/types';
import type { Database, Tables } from './schema';

export type NewDraft = Pick<Draft, 'id' | 'audioPath' | 'durationSec'> &
  Partial<Pick<Draft, 'restaurantId' | 'createdAt'>>;

function mapDraftRow({ structuredReview, ...columns }: Selectable<Tables['draft']>): Draft {
  return {
    ...columns,
    structuredReview: structuredReview ? (JSON.parse(structuredReview) as StructuredReview) : null,
  };
}

/** Inserts a pending draft. Does nothing if its id or its audio file already has one. */
export async function insertDraft(database: Database, draft: NewDraft): Promise<void> {
  const createdAt = draft.createdAt ?? new Date().toISOString();
  await database
    .insertInto('draft')
    .values({ ...draft, createdAt, status: 'pending', attempts: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the drafts newest first. */
export async function listDrafts(database: Database): Promise<Draft[]> {
  const query = database.selectFrom('draft').selectAll().orderBy('createdAt', 'desc');
  return (await query.execute()).map(mapDraftRow);
}

export async function getDraft(database: Database, draftId: string): Promise<Draft | null> {
  const query = database.selectFrom('draft').selectAll().where('id', '=', draftId);
  const row = await query.executeTakeFirst();
  return row ? mapDraftRow(row) : null;
}

/** Returns the updated draft, or null if it was saved or deleted meanwhile. */
export async function updateDraft(
  database: Database,
  draftId: string,
  { structuredReview, ...columns }: Partial<Omit<Draft, 'id'>>,
): Promise<Draft | null> {
  const row = await database
    .updateTable('draft')
    .set({ ...columns, structuredReview: structuredReview && JSON.stringify(structuredReview) })
    .where('id', '=', draftId)
    .returningAll()
    .executeTakeFirst();
  return row ? mapDraftRow(row) : null;
}

/** Deletes the row but not the audio file. Returns the draft, or null if there was none. */
export async function deleteDraft(database: Database, draftId: string): Promise<Draft | null> {
  const query = database.deleteFrom('draft').where('id', '=', draftId).returningAll();
  const row = await query.executeTakeFirst();
  return row ? mapDraftRow(row) : null;
}

/** Returns the name of every audio file that a draft or a review refers to. */
export async function listAudioPaths(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('review')
    .select('audioPath')
    .where('audioPath', 'is not', null)
    .union(database.selectFrom('draft').select('audioPath'))
    .execute();
  return rows.flatMap((row) => row.audioPath ?? []);
}

/** Sets the drafts whose request was cut off by a kill back to pending. */
export async function resetInterruptedDrafts(database: Database): Promise<void> {
  await database
    .updateTable('draft')
    .set({ status: 'pending' })
    .where('status', 'in', ['transcribing', 'structuring'])
    .execute();
}

/** A voice review keeps its draft's id, and a deleted review leaves a tombstone or a marker. */
export async function wasSavedAsReview(database: Database, draftId: string): Promise<boolean> {
  const row = await database
    .selectFrom('review')
    .select('id')
    .where('id', '=', draftId)
    .union(
      database
        .selectFrom('syncMarker')
        .select('id')
        .where('type', '=', 'review')
        .where('id', '=', draftId),
    )
    .executeTakeFirst();
  return row !== undefined;
}
