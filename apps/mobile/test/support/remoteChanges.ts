import { act } from '@testing-library/react-native';

import type { Database } from '../../src/database/schema';
import { updateSettings } from '../../src/database/settings';
import { FakeSyncStore } from '../fakes/FakeSyncStore';
import { SyncDevice } from '../sync/support/SyncDevice';
import type { TestDevice } from './renderApp';

/** Turns sync on, and returns a function that writes on a second phone and delivers the change. */
export async function pairSecondPhone({ database, services }: TestDevice) {
  await updateSettings(database, { syncEnabled: true });
  const secondPhone = await SyncDevice.create(new FakeSyncStore(services.syncStore.cloud.account));
  return async function applyRemoteChange<Result>(write: (database: Database) => Promise<Result>) {
    const result = await write(secondPhone.database);
    await secondPhone.sync();
    // Regaining the connection starts a sync.
    act(() => services.connectivity.setOnline(false));
    act(() => services.connectivity.setOnline(true));
    return result;
  };
}
