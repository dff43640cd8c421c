import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { CloudStatus } from '../SyncStore';
import type { CloudFile, CloudFiles } from './CloudFiles';
import { convertToCloudError, getHttpStatus, isRetryableError } from './driveErrors';

/** Supplies access tokens with the `drive.appdata` scope. Rejects with `CloudError`. */
export interface DriveAuthorizer {
  /** Shows the account and consent prompts. */
  requestConsent(): Promise<void>;
  getAccessToken(): Promise<string>;
  /** Discards a token that Drive has rejected, so that the next one is new. */
  clearAccessToken(accessToken: string): Promise<void>;
}

export interface DriveOptions {
  baseUrl: string;
  authorizer: DriveAuthorizer;
  /** The delay before the first retry. It doubles with each further one. */
  initialRetryDelayMs?: number;
}

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const FILE_FIELDS = 'id,name,md5Checksum';
const JSON_HEADERS = { 'Content-Type': 'application/json; charset=UTF-8' };
const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 180_000;
const MAX_RETRY_COUNT = 3;

const fileSchema = z
  .object({ id: z.string(), name: z.string(), md5Checksum: z.string().default('') })
  .transform(({ id, name, md5Checksum }): CloudFile => ({ id, name, version: md5Checksum }));

const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

async function ignoreNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getHttpStatus(error) === 404) return null;
    throw error;
  }
}

/** The app data folder of Google Drive, through the Drive v3 HTTP API. */
export class DriveFiles implements CloudFiles {
  readonly provider = 'googleDrive';
  private readonly http: AxiosInstance;
  private readonly authorizer: DriveAuthorizer;
  private readonly initialRetryDelayMs: number;
  private accessToken: string | null = null;

  constructor({ baseUrl, authorizer, initialRetryDelayMs = 1000 }: DriveOptions) {
    this.authorizer = authorizer;
    this.initialRetryDelayMs = initialRetryDelayMs;
    this.http = axios.create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      withCredentials: false,
      responseType: 'text',
      // Bodies are already serialized. The default transform would parse a whole sync file again.
      transformRequest: [],
    });
  }

  async getStatus(): Promise<CloudStatus> {
    this.accessToken = null;
    try {
      this.accessToken = await this.authorizer.getAccessToken();
      return 'available';
    } catch (error) {
      return convertToCloudError(error).failure;
    }
  }

  async requestAccess(): Promise<CloudStatus> {
    try {
      await this.authorizer.requestConsent();
    } catch (error) {
      return convertToCloudError(error).failure;
    }
    return this.getStatus();
  }

  listFiles(): Promise<CloudFile[]> {
    return this.runWithRetries(async () => {
      const files: CloudFile[] = [];
      let pageToken: string | undefined;
      do {
        const fields = `nextPageToken,files(${FILE_FIELDS})`;
        const params = { spaces: 'appDataFolder', fields, pageToken };
        const { data } = await this.sendRequest({ url: FILES_PATH, params });
        const page = fileListSchema.parse(JSON.parse(data));
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files;
    });
  }

  readFile(fileId: string): Promise<string | null> {
    return this.runWithRetries(async () => {
      const response = await ignoreNotFound(
        this.sendRequest({
          url: `${FILES_PATH}/${fileId}`,
          params: { alt: 'media' },
          timeout: TRANSFER_TIMEOUT_MS,
        }),
      );
      return response ? response.data : null;
    });
  }

  writeFile(name: string, text: string, fileId: string | null): Promise<CloudFile> {
    return this.runWithRetries(async () => {
      const updatedFile =
        fileId === null
          ? null
          : await ignoreNotFound(this.uploadFile('PATCH', `${UPLOAD_PATH}/${fileId}`, {}, text));
      return (
        updatedFile ??
        this.uploadFile('POST', UPLOAD_PATH, { name, parents: ['appDataFolder'] }, text)
      );
    });
  }

  deleteFile(fileId: string): Promise<void> {
    return this.runWithRetries(async () => {
      await ignoreNotFound(this.sendRequest({ method: 'DELETE', url: `${FILES_PATH}/${fileId}` }));
    });
  }

  /** Uses a resumable session, because the other upload types are for files of 5 MB or less. */
  private async uploadFile(method: 'POST' | 'PATCH', url: string, metadata: object, text: string) {
    const session = await this.sendRequest({
      method,
      url,
      params: { uploadType: 'resumable', fields: FILE_FIELDS },
      headers: { ...JSON_HEADERS, 'X-Upload-Content-Type': 'application/json' },
      data: JSON.stringify(metadata),
    });
    const { data } = await this.sendRequest({
      method: 'PUT',
      url: z.string().parse(session.headers.location),
      headers: JSON_HEADERS,
      data: text,
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return fileSchema.parse(JSON.parse(data));
  }

  private async sendRequest(config: AxiosRequestConfig<string>) {
    this.accessToken ??= await this.authorizer.getAccessToken();
    return this.http.request<string>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${this.accessToken}` },
    });
  }

  private async runWithRetries<Result>(operation: () => Promise<Result>): Promise<Result> {
    let hasClearedToken = false;
    let retryCount = 0;
    for (;;) {
      try {
        return await operation();
      } catch (error) {
        if (getHttpStatus(error) === 401 && this.accessToken !== null && !hasClearedToken) {
          await this.authorizer.clearAccessToken(this.accessToken);
          this.accessToken = null;
          hasClearedToken = true;
        } else if (isRetryableError(error) && retryCount < MAX_RETRY_COUNT) {
          const delayMs = this.initialRetryDelayMs * (2 ** retryCount + Math.random());
          await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
          retryCount += 1;
        } else {
          throw convertToCloudError(error);
        }
      }
    }
  }
}
