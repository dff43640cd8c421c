import { openNotebookDatabase } from '../../../src/database/openNotebookDatabase';
import { getReview, listReviews } from '../../../src/database/reviewQueries';
import { saveReview } from '../../../src/database/reviewWrites';
import type { Database } from '../../../src/database/schema';
import { updateSettings } from '../../../src/database/settings';
import type { ReviewValues } from '../../../src/domain/validation';
import { purgeTombstones } from '../../../src/sync/purgeTombstones';
import { runSync } from '../../../src/sync/runSync';
import type { SyncSession } from '../../../src/sync/SyncSession';
import type { FakeCloudAccount } from '../../fakes/FakeCloudFiles';
import { FakeFileSystem } from '../../fakes/FakeFileSystem';
import { FakeSyncStore } from '../../fakes/FakeSyncStore';
import { addReview, buildDish, buildReviewValues } from '../../support/reviewBuilders';
import { openTestConnection, type TestConnection } from '../../support/testDatabase';

// Earlier than the date on any simulated clock, because a visit cannot be in the future.
const visitDate = '2026-01-09';

/** A phone with sync on: real SQLite and the real repositories, on an in-memory cloud. */
export class SyncDevice {
  readonly files = new FakeFileSystem();

  private constructor(
    readonly connection: TestConnection,
    readonly database: Database,
    readonly store: FakeSyncStore,
  ) {}

  static async create(store = new FakeSyncStore()): Promise<SyncDevice> {
    const connection = openTestConnection();
    const database = await openNotebookDatabase(connection);
    await updateSettings(database, { syncEnabled: true });
    return new SyncDevice(connection, database, store);
  }

  get cloud() {
    return this.store.cloud;
  }

  async sync(overrides: Partial<SyncSession> = {}) {
    const { database, store, files } = this;
    const { signal } = new AbortController();
    await purgeTombstones(database);
    return runSync({ database, store, files, signal, onRecordsChanged: () => {}, ...overrides });
  }

  addReview(values: Partial<ReviewValues> = {}) {
    return addReview(this.database, { visitDate, dishes: [buildDish('Dumplings')], ...values });
  }

  async editReview(reviewId: string, values: Partial<ReviewValues>) {
    const editedReview = await getReview(this.database, reviewId);
    if (!editedReview) throw new Error(`Review ${reviewId} does not exist`);
    return saveReview(this.database, {
      reviewId,
      editedReview,
      values: buildReviewValues({
        visitDate,
        restaurantName: editedReview.restaurantName,
        ...values,
      }),
    });
  }

  /** Gives a review a recording, and resolves with the file's path. */
  async attachRecording(reviewId: string): Promise<string> {
    const audioPath = `${reviewId}.m4a`;
    await this.database
      .updateTable('review')
      .set({ audioPath, source: 'voice' })
      .where('id', '=', reviewId)
      .execute();
    const path = `${this.files.recordingsDirectory}/${audioPath}`;
    await this.files.writeTextFile(path, 'audio');
    return path;
  }

  listReviews() {
    return listReviews(this.database, {});
  }

  async listNotes() {
    return (await this.listReviews()).map(({ notes }) => notes).sort();
  }

  /** The rows that Home shows. */
  listRestaurants() {
    return this.database
      .selectFrom('restaurantListing')
      .select(['id', 'name', 'nameKey', 'kind', 'area', 'closed', 'reviewCount', 'averageRating'])
      .orderBy('nameKey')
      .execute();
  }
}

export async function createDevices() {
  const account: FakeCloudAccount = new Map();
  const createDevice = () => SyncDevice.create(new FakeSyncStore(account));
  return { account, createDevice, first: await createDevice(), second: await createDevice() };
}

/** Syncs the devices in turn, often enough for every change and repair to reach all of them. */
export async function syncAll(...devices: SyncDevice[]): Promise<void> {
  for (let round = 0; round < 3; round += 1) {
    for (const device of devices) await device.sync();
  }
}

export function getCloudText(account: FakeCloudAccount): string {
  return [...account.values()].map(({ text }) => text).join('\n');
}
