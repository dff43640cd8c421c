import type { SyncRecord } from '../../src/sync/records';
import syncFile from '../fixtures/syncFile-v1.json';
import { createDevices } from './support/SyncDevice';

// Users' clouds hold files like this fixture. Later releases must read it unchanged.
async function syncFromFixture() {
  const { first, account } = await createDevices();
  const text = JSON.stringify(syncFile);
  account.set('fixture', { id: 'fixture', name: 'device-fixture.json', version: '1', text });
  expect(await first.sync()).toEqual([]);
  account.delete('fixture');
  return { device: first, ownFileText: [...account.values()][0]?.text ?? '' };
}

test('a version 1 file restores its restaurants and reviews', async () => {
  const { device } = await syncFromFixture();

  expect(await device.listRestaurants()).toMatchObject([
    { name: 'Blue Lantern', area: 'Old Town', closed: 0, reviewCount: 2, averageRating: 3.5 },
    { name: 'Café ส้มตำ', area: null, closed: 1, reviewCount: 1, averageRating: 4 },
  ]);
});

test('every field and tombstone of a version 1 file is passed on', async () => {
  const { ownFileText } = await syncFromFixture();

  const { records } = JSON.parse(ownFileText) as { records: SyncRecord[] };
  expect(records).toMatchObject(syncFile.records);
});
