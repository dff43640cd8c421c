import { createHash, randomUUID } from 'node:crypto';

import { Hono, type Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { createAccount, type Account, type AccountControls, type StoredFile } from './accounts';

interface Environment {
  Variables: { account: Account };
}

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';
const DEFAULT_LIST_FIELDS = `nextPageToken,files(${DEFAULT_FILE_FIELDS})`;

function sendError(context: Context, code: ContentfulStatusCode, reason: string) {
  const message = `Drive stand-in error: ${reason}`;
  const errors = [{ domain: 'global', reason, message }];
  return context.json({ error: { code, message, errors } }, code);
}

/** Builds a File resource with only the requested fields, as Drive's partial responses do. */
function describeFile(file: StoredFile, fields = DEFAULT_FILE_FIELDS) {
  const resource = {
    kind: 'drive#file',
    id: file.id,
    name: file.name,
    mimeType: 'application/json',
    md5Checksum: createHash('md5').update(file.content).digest('hex'),
  };
  const fieldNames = fields.split(',');
  return Object.fromEntries(Object.entries(resource).filter(([key]) => fieldNames.includes(key)));
}

function startUploadSession(context: Context<Environment>, fileId: string, name: string) {
  const { uploadType, fields } = context.req.query();
  if (uploadType !== 'resumable') return sendError(context, 400, 'badRequest');
  const uploadId = randomUUID();
  context.var.account.uploadSessions.set(uploadId, { fileId, name, fields });
  // Drive sends an absolute URL. A path also works behind the preview's proxy prefix.
  const location = `${UPLOAD_PATH}?uploadType=resumable&upload_id=${uploadId}`;
  return context.body(null, 200, { Location: location });
}

/**
 * The part of the Drive v3 API that the app uses, in memory. Any bearer token is accepted, and the
 * text before its first `.` names the account.
 */
export function createDriveStandIn() {
  const accounts = new Map<string, Account>();
  const app = new Hono<Environment>();

  app.get('/health', (context) => context.text('ok'));

  app.use(async (context, next) => {
    const accountName = /^Bearer ([^.]+)/.exec(context.req.header('Authorization') ?? '')?.[1];
    if (!accountName) return sendError(context, 401, 'authError');
    const account = accounts.get(accountName) ?? createAccount();
    accounts.set(accountName, account);
    context.set('account', account);
    await next();
  });

  app.put('/control', async (context) => {
    Object.assign(context.var.account.controls, await context.req.json<Partial<AccountControls>>());
    return context.body(null, 204);
  });

  app.use(async (context, next) => {
    const { fault } = context.var.account.controls;
    if (fault && fault.count > 0) {
      fault.count -= 1;
      return sendError(context, fault.status, fault.reason);
    }
    await next();
  });

  app.get(FILES_PATH, (context) => {
    const { files, controls } = context.var.account;
    const { spaces, pageToken, pageSize, fields = DEFAULT_LIST_FIELDS } = context.req.query();
    if (spaces !== 'appDataFolder') return sendError(context, 403, 'insufficientScopes');

    const start = Number(pageToken ?? 0);
    const end = start + Math.min(Number(pageSize ?? 100), controls.maxPageSize);
    const fileFields = /files\((.*)\)/.exec(fields)?.[1];
    const hasNextPage = end < files.size && fields.includes('nextPageToken');
    return context.json({
      nextPageToken: hasNextPage ? String(end) : undefined,
      files: [...files.values()].slice(start, end).map((file) => describeFile(file, fileFields)),
    });
  });

  app.get(`${FILES_PATH}/:fileId`, (context) => {
    const file = context.var.account.files.get(context.req.param('fileId'));
    if (!file) return sendError(context, 404, 'notFound');
    return context.req.query('alt') === 'media'
      ? context.body(file.content, 200, { 'Content-Type': 'application/json' })
      : context.json(describeFile(file, context.req.query('fields')));
  });

  app.delete(`${FILES_PATH}/:fileId`, (context) =>
    context.var.account.files.delete(context.req.param('fileId'))
      ? context.body(null, 204)
      : sendError(context, 404, 'notFound'),
  );

  app.post(UPLOAD_PATH, async (context) => {
    const { name, parents } = await context.req.json<{ name?: string; parents?: string[] }>();
    return parents?.includes('appDataFolder')
      ? startUploadSession(context, randomUUID(), name ?? 'Untitled')
      : sendError(context, 403, 'insufficientScopes');
  });

  app.patch(`${UPLOAD_PATH}/:fileId`, async (context) => {
    const file = context.var.account.files.get(context.req.param('fileId'));
    if (!file) return sendError(context, 404, 'notFound');
    const { parents } = await context.req.json<{ parents?: string[] }>();
    return parents
      ? sendError(context, 403, 'fieldNotWritable')
      : startUploadSession(context, file.id, file.name);
  });

  app.put(UPLOAD_PATH, async (context) => {
    const { files, uploadSessions, controls } = context.var.account;
    const session = uploadSessions.get(context.req.query('upload_id') ?? '');
    if (!session) return sendError(context, 404, 'notFound');
    const file = { id: session.fileId, name: session.name, content: await context.req.text() };
    if (controls.isStorageFull) return sendError(context, 403, 'storageQuotaExceeded');
    files.set(file.id, file);
    return context.json(describeFile(file, session.fields));
  });

  return app;
}
