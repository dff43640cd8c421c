import type { FileSystem } from '../../services/types';
import type { SyncStore } from '../../sync/SyncStore';

/** Each platform has its own file, because each cloud library is linked on one platform only. */
export function createNativeSyncStore(files: FileSystem): SyncStore;
