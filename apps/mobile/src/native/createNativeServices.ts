import type { Services } from '../services/types';
import { createAudioServices } from './audio';
import { createNativeSyncStore } from './cloud/createNativeSyncStore';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { dialogs } from './dialogs';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createMicrophonePermission } from './microphonePermission';
import { shareSheet } from './shareSheet';
import { systemAppearance } from './systemAppearance';

export function createNativeServices(apiBaseUrl: string): Services {
  const { recorder, player } = createAudioServices();
  return {
    openDatabase,
    recorder,
    player,
    microphonePermission: createMicrophonePermission(),
    files: fileSystem,
    shareSheet,
    connectivity: createConnectivity(),
    haptics,
    keepAwake,
    dialogs,
    systemAppearance,
    syncStore: createNativeSyncStore(fileSystem),
    apiBaseUrl,
  };
}
