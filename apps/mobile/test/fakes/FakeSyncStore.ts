import { CloudFileSyncStore } from '../../src/sync/cloud/CloudFileSyncStore';
import { FakeCloudFiles, type FakeCloudAccount } from './FakeCloudFiles';
import { FakeFileSystem } from './FakeFileSystem';

/** A store on an in-memory cloud. Two stores with the same `account` are two devices. */
export class FakeSyncStore extends CloudFileSyncStore {
  /** Sets this device's cloud status and faults, and counts its requests. */
  readonly cloud: FakeCloudFiles;

  constructor(account?: FakeCloudAccount) {
    const cloud = new FakeCloudFiles(account);
    super(cloud, new FakeFileSystem());
    this.cloud = cloud;
  }
}
