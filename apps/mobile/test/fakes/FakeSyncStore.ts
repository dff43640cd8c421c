import {
  CloudFileSyncStore,
  type InstallationFiles,
} from '../../src/sync/cloud/CloudFileSyncStore';
import { FakeCloudFiles, type FakeCloudAccount } from './FakeCloudFiles';

export function createInstallationFiles(): InstallationFiles {
  const texts = new Map<string, string>();
  return {
    installationDirectory: '/installation',
    fileExists: (path) => Promise.resolve(texts.has(path)),
    readTextFile: (path) => Promise.resolve(texts.get(path) ?? ''),
    writeTextFile: (path, text) => Promise.resolve(void texts.set(path, text)),
    deleteFile: (path) => Promise.resolve(void texts.delete(path)),
  };
}

/** A store on an in-memory cloud. Two stores with the same `account` are two devices. */
export class FakeSyncStore extends CloudFileSyncStore {
  /** Sets this device's cloud status and faults, and counts its requests. */
  readonly cloud: FakeCloudFiles;

  constructor(account?: FakeCloudAccount) {
    const cloud = new FakeCloudFiles(account);
    super(cloud, createInstallationFiles());
    this.cloud = cloud;
  }
}
