import type { FileSystem } from '../../src/services/types';
import { CloudFileSyncStore } from '../../src/sync/cloud/CloudFileSyncStore';
import { DriveFiles, type DriveAuthorizer } from '../../src/sync/cloud/DriveFiles';
import { CloudError, type SyncStore } from '../../src/sync/SyncStore';

function createPreviewAuthorizer(parameters: URLSearchParams): DriveAuthorizer {
  const access = parameters.get('driveAccess');

  function checkAccess(): Promise<void> {
    if (access === 'refused') return Promise.reject(new CloudError('consentRefused', access));
    if (access === 'signedOut') return Promise.reject(new CloudError('notSignedIn', access));
    return Promise.resolve();
  }

  return {
    requestConsent: checkAccess,
    getAccessToken: () => checkAccess().then(() => parameters.get('driveAccount') ?? 'preview'),
    clearAccessToken: () => Promise.resolve(),
  };
}

/**
 * Runs the app's Drive client against the stand-in server. URL parameters:
 * - `driveAccount`: browser profiles with the same name are devices of one user.
 * - `driveAccess`: `refused` or `signedOut` simulates that answer from Google sign-in.
 */
export function createPreviewSyncStore(files: FileSystem): SyncStore {
  const driveFiles = new DriveFiles({
    baseUrl: `${location.origin}/drive`,
    authorizer: createPreviewAuthorizer(new URLSearchParams(location.search)),
  });
  return new CloudFileSyncStore(driveFiles, files);
}
