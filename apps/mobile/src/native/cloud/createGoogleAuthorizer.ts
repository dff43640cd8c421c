import {
  GoogleSignin,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { Mutex } from 'async-mutex';

import type { DriveAuthorizer } from '../../sync/cloud/DriveFiles';
import { CloudError } from '../../sync/SyncStore';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** The library reports a dismissed recovery prompt with this message and no code of its own. */
const RECOVERY_REFUSED_MESSAGE = 'Failed authentication recovery attempt';

function convertSignInError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const message = `Google sign-in failed: ${String(error)}`;
  if (isErrorWithCode(error) && error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
    return new CloudError('accessDenied', message);
  }
  const isRefusal = message.includes(RECOVERY_REFUSED_MESSAGE);
  return new CloudError(isRefusal ? 'consentRefused' : 'unreachable', message);
}

export function createGoogleAuthorizer(): DriveAuthorizer {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });

  // The native module rejects a call when another of the same kind starts.
  const mutex = new Mutex();
  // `getTokens` prompts by itself after access is revoked, and closing a prompt brings the app to
  // the foreground, which starts a sync. Without this flag the prompt would open again at once.
  let isConsentRefused = false;

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await operation();
      } catch (error) {
        const cloudError = convertSignInError(error);
        if (cloudError.failure === 'consentRefused') isConsentRefused = true;
        throw cloudError;
      }
    });
  }

  function assertScopeGranted(scopes: string[]) {
    if (!scopes.includes(APP_DATA_SCOPE)) {
      throw new CloudError('consentRefused', `Scope ${APP_DATA_SCOPE} is not granted`);
    }
  }

  return {
    requestConsent: () =>
      runExclusively(async () => {
        await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
        // With an account still signed in, `signIn` would show neither the chooser nor the scopes.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        assertScopeGranted(response.type === 'success' ? response.data.scopes : []);
        isConsentRefused = false;
      }),

    getAccessToken: () =>
      runExclusively(async () => {
        if (isConsentRefused) throw new CloudError('consentRefused', 'Consent was refused');
        const response = await GoogleSignin.signInSilently();
        if (response.type !== 'success') {
          throw new CloudError('notSignedIn', 'No Google account is signed in');
        }
        assertScopeGranted(response.data.scopes);
        return (await GoogleSignin.getTokens()).accessToken;
      }),

    clearAccessToken: (accessToken) =>
      runExclusively(async () => {
        await GoogleSignin.clearCachedAccessToken(accessToken);
      }),
  };
}
