import type { FileSystem } from '../../services/types';
import { CloudFileSyncStore } from '../../sync/cloud/CloudFileSyncStore';
import { DriveFiles } from '../../sync/cloud/DriveFiles';
import type { SyncStore } from '../../sync/SyncStore';
import { createGoogleAuthorizer } from './createGoogleAuthorizer';

export function createNativeSyncStore(files: FileSystem): SyncStore {
  const driveFiles = new DriveFiles({
    baseUrl: 'https://www.googleapis.com',
    authorizer: createGoogleAuthorizer(),
  });
  return new CloudFileSyncStore(driveFiles, files);
}
