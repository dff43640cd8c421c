import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { MicrophonePermission } from '../services/types';

export function createMicrophonePermission(): MicrophonePermission {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
  return {
    requestPermission: async () => (await request(permission)) === RESULTS.GRANTED,
    checkPermission: async () => (await check(permission)) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),
  };
}
