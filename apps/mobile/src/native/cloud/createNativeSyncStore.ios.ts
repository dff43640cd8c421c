import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import type { FileSystem } from '../../services/types';
import { CloudFileSyncStore } from '../../sync/cloud/CloudFileSyncStore';
import { ICloudFiles } from '../../sync/cloud/ICloudFiles';
import type { SyncStore } from '../../sync/SyncStore';

export function createNativeSyncStore(files: FileSystem): SyncStore {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });
  return new CloudFileSyncStore(new ICloudFiles(storage), files);
}
