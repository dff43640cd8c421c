import { insertDraft, updateDraft } from '../../src/database/drafts';
import type { Draft } from '../../src/domain/types';
import type { FakeReply } from '../fakes/FakeApiServer';
import type { TestDevice } from './renderApp';

export const DRAFT_ID = 'draft-1';

/** Stores a pending draft with its audio file, then applies `changes`. */
export async function addDraft(
  { database, services }: TestDevice,
  { id = DRAFT_ID, ...changes }: Partial<Draft> = {},
): Promise<void> {
  const audioPath = `${id}.m4a`;
  await services.files.writeTextFile(`/recordings/${audioPath}`, 'audio');
  await insertDraft(database, { id, audioPath, durationSec: 14 });
  await updateDraft(database, id, { audioPath, ...changes });
}

export async function listRecordingNames({ services }: TestDevice): Promise<string[]> {
  return (await services.files.listFiles('/recordings')).map(({ name }) => name);
}

export function buildClientErrorReply(code: string, detail = 'Refused.'): FakeReply {
  return { status: 422, body: { code, detail } };
}
