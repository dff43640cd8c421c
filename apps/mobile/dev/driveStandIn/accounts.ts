export interface StoredFile {
  id: string;
  name: string;
  content: string;
}

interface UploadSession {
  fileId: string;
  name: string;
  fields: string | undefined;
}

/** The next `count` requests are answered with this Drive error. */
export interface Fault {
  status: 401 | 403 | 429 | 500 | 503;
  reason: string;
  count: number;
}

/** What `PUT /control` can set for the caller's account. */
export interface AccountControls {
  /** Drive may return fewer files per page than a request asks for. */
  maxPageSize: number;
  isStorageFull: boolean;
  fault: Fault | null;
}

export interface Account {
  files: Map<string, StoredFile>;
  uploadSessions: Map<string, UploadSession>;
  controls: AccountControls;
}

export function createAccount(): Account {
  return {
    files: new Map(),
    uploadSessions: new Map(),
    controls: { maxPageSize: 1000, isStorageFull: false, fault: null },
  };
}
