/** @jest-environment node */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve, type ServerType } from '@hono/node-server';
import axios from 'axios';
import { v4 as createUuid } from 'uuid';

import type { AccountControls, Fault } from '../../../dev/driveStandIn/accounts';
import { createDriveStandIn } from '../../../dev/driveStandIn/createDriveStandIn';
import { DriveFiles } from '../../../src/sync/cloud/DriveFiles';
import { CloudError } from '../../../src/sync/SyncStore';

let server: ServerType;
let baseUrl: string;

beforeAll(async () => {
  server = serve({ fetch: createDriveStandIn().fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.close();
});

function createDrive(url = baseUrl) {
  const accountName = createUuid();
  const authorizer = {
    requestConsent: jest.fn(() => Promise.resolve()),
    getAccessToken: jest.fn(() => Promise.resolve(`${accountName}.token`)),
    clearAccessToken: jest.fn(() => Promise.resolve()),
  };
  const setControls = (controls: Partial<AccountControls>) =>
    axios.put(`${baseUrl}/control`, controls, {
      headers: { Authorization: `Bearer ${accountName}` },
    });
  const drive = new DriveFiles({ baseUrl: url, authorizer, initialRetryDelayMs: 1 });
  return { drive, authorizer, setControls };
}

test('reads back the text that it wrote', async () => {
  const { drive } = createDrive();
  const text = '{"name":"ร้าน 🍜 Café"}';

  const file = await drive.writeFile('a.json', text, null);

  expect(await drive.readFile(file.id)).toBe(text);
});

test('an update keeps the id and changes the listed version', async () => {
  const { drive } = createDrive();
  const created = await drive.writeFile('a.json', '1', null);

  const updated = await drive.writeFile('a.json', '2', created.id);

  expect(updated.id).toBe(created.id);
  expect(updated.version).not.toBe(created.version);
  expect(await drive.listFiles()).toEqual([updated]);
});

test('lists every page, with files of the same name', async () => {
  const { drive, setControls } = createDrive();
  await setControls({ maxPageSize: 2 });
  const files = [];
  for (const text of ['1', '2', '3', '4', '5']) {
    files.push(await drive.writeFile('a.json', text, null));
  }

  expect(await drive.listFiles()).toEqual(files);
});

test('accounts do not share files', async () => {
  await createDrive().drive.writeFile('a.json', '1', null);

  expect(await createDrive().drive.listFiles()).toEqual([]);
});

describe('a file that another device has deleted', () => {
  test('reads as null', async () => {
    expect(await createDrive().drive.readFile('missing')).toBeNull();
  });

  test('is created again by a write', async () => {
    const { drive } = createDrive();

    const file = await drive.writeFile('a.json', '1', 'missing');

    expect(await drive.listFiles()).toEqual([file]);
  });

  test('can be deleted again', async () => {
    const { drive } = createDrive();
    const file = await drive.writeFile('a.json', '1', null);

    await drive.deleteFile(file.id);
    await drive.deleteFile(file.id);

    expect(await drive.listFiles()).toEqual([]);
  });
});

test('replaces an expired token and repeats the request', async () => {
  const { drive, authorizer, setControls } = createDrive();
  await setControls({ fault: { status: 401, reason: 'authError', count: 1 } });

  expect(await drive.listFiles()).toEqual([]);
  expect(authorizer.clearAccessToken).toHaveBeenCalledTimes(1);
  expect(authorizer.getAccessToken).toHaveBeenCalledTimes(2);
});

test.each<[Fault['status'], string]>([
  [403, 'userRateLimitExceeded'],
  [403, 'rateLimitExceeded'],
  [429, 'rateLimitExceeded'],
  [500, 'backendError'],
  [503, 'backendError'],
])('retries after %i %s', async (status, reason) => {
  const { drive, setControls } = createDrive();
  await setControls({ fault: { status, reason, count: 3 } });

  expect(await drive.listFiles()).toEqual([]);
});

test.each<[Fault['status'], string, number, string]>([
  [401, 'authError', 2, 'notSignedIn'],
  [403, 'insufficientPermissions', 1, 'consentRefused'],
  [403, 'domainPolicy', 1, 'accessDenied'],
  [403, 'userRateLimitExceeded', 4, 'unreachable'],
  [503, 'backendError', 4, 'unreachable'],
])('%i %s, %i in a row, fails as %s', async (status, reason, count, failure) => {
  const { drive, setControls } = createDrive();
  await setControls({ fault: { status, reason, count } });

  await expect(drive.listFiles()).rejects.toMatchObject({ failure });
});

test('a write to full storage fails and leaves the previous content', async () => {
  const { drive, setControls } = createDrive();
  const file = await drive.writeFile('a.json', '1', null);
  await setControls({ isStorageFull: true });

  await expect(drive.writeFile('a.json', '2', file.id)).rejects.toMatchObject({
    failure: 'storageFull',
  });
  expect(await drive.readFile(file.id)).toBe('1');
});

test('a 200 response that is not a file list fails as unreachable', async () => {
  const { drive } = createDrive(`${baseUrl}/health?path=`);

  await expect(drive.listFiles()).rejects.toMatchObject({ failure: 'unreachable' });
});

test('getStatus reports a missing account without prompting', async () => {
  const { drive, authorizer } = createDrive();
  authorizer.getAccessToken.mockRejectedValue(new CloudError('notSignedIn', 'No account'));

  expect(await drive.getStatus()).toBe('notSignedIn');
  expect(authorizer.requestConsent).not.toHaveBeenCalled();
});

test('requestAccess reports a refused consent', async () => {
  const { drive, authorizer } = createDrive();
  authorizer.requestConsent.mockRejectedValue(new CloudError('consentRefused', 'Cancelled'));

  expect(await drive.requestAccess()).toBe('consentRefused');
});
