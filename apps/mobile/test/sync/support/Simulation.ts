import { milliseconds } from 'date-fns/milliseconds';

import {
  deleteRestaurant,
  saveRestaurant,
  setRestaurantClosed,
} from '../../../src/database/restaurantWrites';
import { deleteReview } from '../../../src/database/reviewWrites';
import { deleteAllData } from '../../../src/sync/deleteAllData';
import { CloudError } from '../../../src/sync/SyncStore';
import type { FakeCloudAccount } from '../../fakes/FakeCloudFiles';
import { FakeSyncStore } from '../../fakes/FakeSyncStore';
import { START_TIME_MS } from './clock';
import type { Step } from './histories';
import { SyncDevice } from './SyncDevice';

/** What the user did to a review. `notes` is unique to each save, and null for a deletion. */
export interface UserWrite {
  reviewId: string;
  timeMs: number;
  notes: string | null;
}

const MAX_SYNC_ROUND_COUNT = 8;

function selectTarget<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Plays a history on several devices, and logs the user's writes independently of sync. */
export class Simulation {
  readonly userWrites: UserWrite[] = [];
  /** The latest confirmation of "Delete all data", by the confirming device's clock. */
  deleteAllTimeMs = -Infinity;
  private referenceTimeMs = START_TIME_MS;
  private readonly accountSnapshots: FakeCloudAccount[] = [];

  private constructor(
    readonly devices: SyncDevice[],
    private readonly clockOffsetDays: number[],
  ) {}

  static async create(clockOffsetDays: number[]): Promise<Simulation> {
    const account: FakeCloudAccount = new Map();
    const devices = clockOffsetDays.map(() => SyncDevice.create(new FakeSyncStore(account)));
    return new Simulation(await Promise.all(devices), clockOffsetDays);
  }

  async runStep(step: Step): Promise<void> {
    const device = this.activateDevice(step.deviceIndex);
    if (step.type === 'sync') return this.syncWithFaults(device, step);
    if (step.type === 'stayOffline45Days') return this.simulateOfflinePeriod(device);

    const reviewsBefore = await device.listReviews();
    const notes = `save ${this.userWrites.length}`;
    const savedId = await this.applyUserAction(device, step, notes);
    const remainingIds = (await device.listReviews()).map(({ id }) => id);

    const logWrite = (reviewId: string, writtenNotes: string | null) => {
      const previous = reviewsBefore.find(({ id }) => id === reviewId);
      const timeMs = Math.max(Date.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
      this.userWrites.push({ reviewId, timeMs, notes: writtenNotes });
    };
    if (savedId) logWrite(savedId, notes);
    if (step.type.startsWith('delete')) {
      for (const { id } of reviewsBefore) if (!remainingIds.includes(id)) logWrite(id, null);
    }
  }

  /** Syncs without faults until a whole round uploads nothing. */
  async syncUntilIdle(): Promise<void> {
    const countWrites = () =>
      this.devices.reduce((sum, { cloud }) => sum + cloud.requestCounts.write, 0);
    for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
      const writeCount = countWrites();
      for (const index of this.devices.keys()) await this.activateDevice(index).sync();
      if (countWrites() === writeCount) return;
    }
    throw new Error(`Devices still upload after ${MAX_SYNC_ROUND_COUNT} rounds`);
  }

  close(): void {
    for (const { connection } of this.devices) connection.close();
  }

  private activateDevice(index: number): SyncDevice {
    this.referenceTimeMs += 1000;
    jest.setSystemTime(this.referenceTimeMs + milliseconds({ days: this.clockOffsetDays[index] }));
    return this.devices[index] as SyncDevice;
  }

  /** Resolves with the id of the review that it saved, if any. */
  private async applyUserAction(device: SyncDevice, step: Step, notes: string) {
    const { database } = device;
    const targetIndex = 'targetIndex' in step ? step.targetIndex : 0;
    const review = selectTarget(await device.listReviews(), targetIndex);
    const restaurant = selectTarget(await device.listRestaurants(), targetIndex);

    if (step.type === 'addReview') {
      const values = { notes, mode: step.mode, restaurantName: step.name };
      return (await device.addReview(values)).reviewId;
    } else if (step.type === 'editReview' && review) {
      const values = { notes, mode: step.mode, restaurantName: step.name ?? review.restaurantName };
      return (await device.editReview(review.id, values)).reviewId;
    } else if (step.type === 'deleteReview' && review) {
      await deleteReview(database, review.id);
    } else if (step.type === 'renameRestaurant' && restaurant) {
      const values = { name: step.name, kind: restaurant.kind, area: notes };
      await saveRestaurant(database, { restaurantId: restaurant.id, values, allowsMerge: true });
    } else if (step.type === 'closeRestaurant' && restaurant) {
      await setRestaurantClosed(database, { restaurantId: restaurant.id, closed: true });
    } else if (step.type === 'deleteRestaurant' && restaurant) {
      await deleteRestaurant(database, restaurant.id);
    } else if (step.type === 'deleteAllData') {
      this.deleteAllTimeMs = Math.max(this.deleteAllTimeMs, Date.now());
      await deleteAllData(device);
    }
    return undefined;
  }

  private async syncWithFaults(device: SyncDevice, step: Extract<Step, { type: 'sync' }>) {
    const { cloud } = device;
    const snapshotIndex = Math.max(0, this.accountSnapshots.length - 1 - step.staleness);
    cloud.staleAccount = step.staleness > 0 ? (this.accountSnapshots[snapshotIndex] ?? null) : null;
    cloud.writeFault = step.writeFault;
    try {
      await device.sync();
    } catch (error) {
      if (!(error instanceof CloudError)) throw error;
    }
    cloud.staleAccount = null;
    cloud.writeFault = null;
    this.accountSnapshots.push(new Map(cloud.account));
  }

  /** The other devices sync before and after, which purges tombstones and expires files. */
  private async simulateOfflinePeriod(offlineDevice: SyncDevice) {
    for (const days of [0, 45]) {
      this.referenceTimeMs += milliseconds({ days });
      for (const [index, device] of this.devices.entries()) {
        if (device !== offlineDevice) await this.activateDevice(index).sync();
      }
      this.accountSnapshots.push(new Map(offlineDevice.cloud.account));
    }
  }
}
