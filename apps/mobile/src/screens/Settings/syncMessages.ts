import { cloudNames } from '../../components/labels';
import type { UnavailableReason } from '../../sync/SyncStatus';
import type { CloudProvider } from '../../sync/SyncStore';

export interface UnavailableMessage {
  cause: string;
  remedy: string;
  /** The label of a button that opens the provider's prompts, where that is the remedy. */
  accessLabel?: string;
}

export function getUnavailableMessage(
  reason: UnavailableReason,
  provider: CloudProvider,
): UnavailableMessage {
  const cloudName = cloudNames[provider];
  const isICloud = provider === 'iCloud';
  switch (reason) {
    case 'notSignedIn':
      return isICloud
        ? {
            cause: 'not signed in to iCloud',
            remedy:
              'In the Settings app, sign in to iCloud and turn on iCloud Drive for Aftertaste.',
          }
        : {
            cause: 'not signed in to Google',
            remedy: 'Sign in with the Google account that you use on your other phones.',
            accessLabel: 'Sign in to Google',
          };
    case 'consentRefused':
      return {
        cause: 'access not allowed',
        remedy: `Aftertaste needs its own folder in ${cloudName}. It can’t see your other files.`,
        accessLabel: 'Allow access',
      };
    case 'accessDenied':
      return {
        cause: `blocked by ${cloudName}`,
        remedy: 'A work or school account may not allow this. Try a personal account.',
        accessLabel: 'Choose an account',
      };
    case 'storageFull':
      return {
        cause: 'storage is full',
        remedy: `Free up some space ${isICloud ? 'on this phone' : `in ${cloudName}`}, then sync again.`,
      };
    case 'appTooOld':
      return {
        cause: 'this app is too old',
        remedy:
          'Another of your phones has a newer Aftertaste. Update this one to get its reviews.',
      };
    case 'offline':
      return { cause: 'you’re offline', remedy: 'Sync will carry on when you’re back online.' };
    case 'unreachable':
      return { cause: `can’t reach ${cloudName}`, remedy: 'Aftertaste will keep trying.' };
    case 'deviceError':
      return {
        cause: 'couldn’t save on this phone',
        remedy: 'Check that this phone has free space, then sync again.',
      };
  }
}
