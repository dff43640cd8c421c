import type { CloudFile, CloudFiles } from '../../src/sync/cloud/CloudFiles';
import { CloudError, type CloudProvider, type CloudStatus } from '../../src/sync/SyncStore';

export interface StoredFile extends CloudFile {
  text: string;
}

/** The files of one cloud account, by id. */
export type FakeCloudAccount = Map<string, StoredFile>;

let nextRevision = 1;

/** One device's view of an in-memory cloud account. */
export class FakeCloudFiles implements CloudFiles {
  provider: CloudProvider = 'googleDrive';
  status: CloudStatus = 'available';
  /** The status that `requestAccess` leads to. */
  statusAfterRequest: CloudStatus = 'available';
  /** While set, lists and reads see this copy of the account. */
  staleAccount: FakeCloudAccount | null = null;
  /** `responseLost` stores the file and then rejects. */
  writeFault: 'storageFull' | 'responseLost' | null = null;
  readonly requestCounts = { list: 0, read: 0, write: 0, delete: 0 };

  constructor(readonly account: FakeCloudAccount = new Map()) {}

  getStatus() {
    return Promise.resolve(this.status);
  }

  requestAccess() {
    this.status = this.statusAfterRequest;
    return this.getStatus();
  }

  async listFiles() {
    await this.startRequest('list');
    return [...(this.staleAccount ?? this.account).values()].map(({ text, ...file }) => file);
  }

  async readFile(fileId: string) {
    await this.startRequest('read');
    return (this.staleAccount ?? this.account).get(fileId)?.text ?? null;
  }

  async writeFile(name: string, text: string, fileId: string | null) {
    await this.startRequest('write');
    if (this.writeFault === 'storageFull') throw new CloudError('storageFull', 'Storage is full');
    const revision = nextRevision++;
    const id = fileId !== null && this.account.has(fileId) ? fileId : `file-${revision}`;
    const file = { id, name, version: String(revision) };
    this.account.set(id, { ...file, text });
    if (this.writeFault === 'responseLost') throw new CloudError('unreachable', 'Timeout');
    return file;
  }

  async deleteFile(fileId: string) {
    await this.startRequest('delete');
    this.account.delete(fileId);
  }

  private async startRequest(kind: keyof typeof this.requestCounts) {
    this.requestCounts[kind] += 1;
    const status = await this.getStatus();
    if (status !== 'available') throw new CloudError(status, `The cloud status is ${status}`);
  }
}
