import type { CloudProvider, CloudStatus } from '../SyncStore';

export interface CloudFile {
  /** Unique, unlike `name`: Google Drive allows several files with one name. */
  id: string;
  name: string;
  /** Changes whenever the content does. Null while the content is not on this device. */
  version: string | null;
}

/** One flat cloud directory. Operations reject with `CloudError` when it cannot be used. */
export interface CloudFiles {
  readonly provider: CloudProvider;
  getStatus(): Promise<CloudStatus>;
  requestAccess(): Promise<CloudStatus>;
  listFiles(): Promise<CloudFile[]>;
  /** Resolves with null when the file has been deleted or cannot be read yet. */
  readFile(fileId: string): Promise<string | null>;
  /** Replaces the content of `fileId`, or creates the file if `fileId` is null or is gone. */
  writeFile(name: string, text: string, fileId: string | null): Promise<CloudFile>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileId: string): Promise<void>;
}
