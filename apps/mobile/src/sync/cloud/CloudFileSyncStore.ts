import { v4 as createUuid, validate as isUuid } from 'uuid';

import type { FileSystem } from '../../services/types';
import type { SyncRecord } from '../records';
import { RETENTION_MS } from '../retention';
import type { CloudProvider, PullResult, SkipReason, SyncCursor, SyncStore } from '../SyncStore';
import type { CloudFile, CloudFiles } from './CloudFiles';
import { parseSyncFile, serializeSyncFile } from './syncFile';

interface FileState {
  id: string;
  version: string | null;
  state: 'pushed' | 'merged' | SkipReason;
  /** When this device first saw `version`, by its own clock, which makes clock skew irrelevant. */
  seenAtMs: number;
}

interface CursorContent {
  ownFileId: string | null;
  files: FileState[];
}

const SYNC_FILE_NAME_PATTERN = /^device-.+\.json$/;

function parseCursor(cursor: SyncCursor | null): CursorContent {
  return cursor === null ? { ownFileId: null, files: [] } : (JSON.parse(cursor) as CursorContent);
}

function serializeCursor(content: CursorContent): SyncCursor {
  return JSON.stringify(content);
}

function isSkipReason(state: FileState['state']): state is SkipReason {
  return state !== 'pushed' && state !== 'merged';
}

function getOwnFileState(ownFile: FileState | undefined): PullResult['ownFileState'] {
  if (ownFile?.state === 'pushed') return 'current';
  if (ownFile?.state === 'notDownloaded' || ownFile?.state === 'newerSchema') return 'unread';
  return 'outdated';
}

/** Keeps one file per installation in a cloud directory. Each file has one writer. */
export class CloudFileSyncStore implements SyncStore {
  readonly provider: CloudProvider;
  private readonly installationIdPath: string;

  constructor(
    private readonly cloudFiles: CloudFiles,
    private readonly localFiles: FileSystem,
  ) {
    this.provider = cloudFiles.provider;
    this.installationIdPath = `${localFiles.installationDirectory}/installation-id.txt`;
  }

  getStatus() {
    return this.cloudFiles.getStatus();
  }

  requestAccess() {
    return this.cloudFiles.requestAccess();
  }

  async pullRecords(since: SyncCursor | null): Promise<PullResult> {
    const previous = parseCursor(since);
    const listedFiles = (await this.cloudFiles.listFiles()).filter(({ name }) =>
      SYNC_FILE_NAME_PATTERN.test(name),
    );

    // The own file is read like any other when it differs from the last push, because the
    // database can be older than that file after a restore from a backup.
    const files: FileState[] = [];
    const recordLists: SyncRecord[][] = [];
    for (const file of listedFiles) {
      const known = previous.files.find(({ id }) => id === file.id);
      if (known && known.version === file.version && !isSkipReason(known.state)) {
        files.push(known);
        continue;
      }
      const content = await this.readRecords(file);
      if (Array.isArray(content)) recordLists.push(content);
      const state = Array.isArray(content) ? 'merged' : content;
      files.push({ id: file.id, version: file.version, state, seenAtMs: Date.now() });
    }

    // A retried create can leave two files with the own name. The spare one expires like another
    // installation's.
    const ownName = await this.getOwnFileName();
    const ownIds = listedFiles.filter(({ name }) => name === ownName).map(({ id }) => id);
    const ownFileId = ownIds.find((id) => id === previous.ownFileId) ?? ownIds[0] ?? null;

    return {
      records: recordLists.flat(),
      cursor: serializeCursor({ ownFileId, files }),
      ownFileState: getOwnFileState(files.find(({ id }) => id === ownFileId)),
      skipReasons: files
        .filter(({ id, state }) => !(id === ownFileId && state === 'invalid'))
        .map(({ state }) => state)
        .filter(isSkipReason),
    };
  }

  async pushRecords(records: readonly SyncRecord[], cursor: SyncCursor): Promise<SyncCursor> {
    const { ownFileId, files } = parseCursor(cursor);
    const name = await this.getOwnFileName();
    const written = await this.cloudFiles.writeFile(name, serializeSyncFile(records), ownFileId);
    return serializeCursor({
      ownFileId: written.id,
      files: [
        ...files.filter(({ id }) => id !== ownFileId),
        { id: written.id, version: written.version, state: 'pushed', seenAtMs: Date.now() },
      ],
    });
  }

  async deleteOtherFiles(cursor: SyncCursor, scope: 'expired' | 'all'): Promise<SyncCursor> {
    const { ownFileId, files } = parseCursor(cursor);
    const isDeletable = ({ state, seenAtMs }: FileState) =>
      scope === 'all'
        ? !isSkipReason(state) || state === 'invalid'
        : !isSkipReason(state) && Date.now() - seenAtMs >= RETENTION_MS;

    const deletableFiles = files.filter((file) => file.id !== ownFileId && isDeletable(file));
    for (const { id } of deletableFiles) await this.cloudFiles.deleteFile(id);
    return serializeCursor({
      ownFileId,
      files: files.filter((file) => !deletableFiles.includes(file)),
    });
  }

  async getInstallationId(): Promise<string> {
    if (await this.localFiles.fileExists(this.installationIdPath)) {
      const storedId = await this.localFiles.readTextFile(this.installationIdPath);
      if (isUuid(storedId)) return storedId;
    }
    const installationId = createUuid();
    await this.localFiles.writeTextFile(this.installationIdPath, installationId);
    return installationId;
  }

  resetInstallationId() {
    return this.localFiles.deleteFile(this.installationIdPath);
  }

  private async getOwnFileName(): Promise<string> {
    return `device-${await this.getInstallationId()}.json`;
  }

  private async readRecords(file: CloudFile): Promise<SyncRecord[] | SkipReason> {
    const text = file.version === null ? null : await this.cloudFiles.readFile(file.id);
    return text === null ? 'notDownloaded' : parseSyncFile(text);
  }
}
