import { z } from 'zod';

import { CloudError, type CloudStatus } from '../SyncStore';
import type { CloudFile, CloudFiles } from './CloudFiles';

/** The part of react-native-cloud-storage that sync uses, bound to the app data scope. */
export interface ICloudStorage {
  isCloudAvailable(): Promise<boolean>;
  readdir(path: string): Promise<string[]>;
  stat(path: string): Promise<{ size: number; mtimeMs: number }>;
  readFile(path: string): Promise<string>;
  writeFile(path: string, text: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  unlink(path: string): Promise<void>;
  triggerSync(path: string): Promise<void>;
}

/** iOS lists a file whose content is not on the device as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const codedErrorSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

async function convertErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const message = `iCloud operation failed: ${String(error)}`;
    switch (getErrorCode(error)) {
      // The container is missing when iCloud Drive is off for the device or for the app.
      case 'ERR_DIRECTORY_NOT_FOUND':
        throw new CloudError('notSignedIn', message);
      // Writes go to the local container, so they fail when the device has no free space.
      case 'ERR_WRITE_ERROR':
        throw new CloudError('storageFull', message);
      default:
        throw new CloudError('unreachable', message);
    }
  }
}

async function ignoreErrorCodes<Result>(codes: string[], operation: Promise<Result>) {
  try {
    return await operation;
  } catch (error) {
    if (codes.includes(getErrorCode(error) ?? '')) return null;
    throw error;
  }
}

/** The app's iCloud container. iOS transfers its files in the background. A file's id is its name. */
export class ICloudFiles implements CloudFiles {
  readonly provider = 'iCloud';

  constructor(private readonly storage: ICloudStorage) {}

  async getStatus(): Promise<CloudStatus> {
    return (await this.storage.isCloudAvailable()) ? 'available' : 'notSignedIn';
  }

  /** iCloud has no prompt: the user signs in, and allows the app, in the system's Settings. */
  requestAccess(): Promise<CloudStatus> {
    return this.getStatus();
  }

  listFiles(): Promise<CloudFile[]> {
    return convertErrors(async () => {
      const entries = await this.storage.readdir('/');
      const names = new Set(entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1')));
      return Promise.all([...names].map((name) => this.describeFile(name)));
    });
  }

  readFile(fileId: string): Promise<string | null> {
    return convertErrors(() =>
      ignoreErrorCodes(['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR'], this.storage.readFile(fileId)),
    );
  }

  writeFile(name: string, text: string): Promise<CloudFile> {
    return convertErrors(async () => {
      await this.storage.writeFile(name, text);
      return this.describeFile(name);
    });
  }

  deleteFile(fileId: string): Promise<void> {
    return convertErrors(async () => {
      if (await this.storage.exists(fileId)) await this.storage.unlink(fileId);
    });
  }

  /** Starts the download of a file whose content is not on the device. */
  private async describeFile(name: string): Promise<CloudFile> {
    const stat = await ignoreErrorCodes(['ERR_FILE_NOT_FOUND'], this.storage.stat(name));
    if (stat) return { id: name, name, version: `${stat.mtimeMs}:${stat.size}` };

    await ignoreErrorCodes(['ERR_FILE_NOT_DOWNLOADABLE'], this.storage.triggerSync(name));
    return { id: name, name, version: null };
  }
}
