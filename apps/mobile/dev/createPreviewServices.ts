import type { Connectivity, Services, ShareSheet } from '../src/services/types';
import { openBrowserDatabase } from './device/browserDatabase';
import { browserDialogs } from './device/browserDialogs';
import { createBrowserFiles, readFile } from './device/browserFiles';
import { createBrowserPermission } from './device/browserMicrophone';
import { createBrowserPlayer } from './device/browserPlayer';
import { createBrowserRecorder } from './device/browserRecorder';
import { createPreviewSyncStore } from './driveStandIn/createPreviewSyncStore';
import type { PreviewOptions } from './previewOptions';

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const downloadingShareSheet: ShareSheet = {
  async shareFile(path) {
    const file = await readFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  },
};

export function createPreviewServices(options: PreviewOptions): Services {
  const files = createBrowserFiles(options.storage === 'full' ? 0 : Number.MAX_SAFE_INTEGER);
  const apiPath = options.ai === 'server' ? '/api' : `/ai-stand-in/${options.ai}`;
  return {
    openDatabase: () => openBrowserDatabase(options),
    recorder: createBrowserRecorder(options.microphone),
    player: createBrowserPlayer(),
    microphonePermission: createBrowserPermission(options.microphone),
    files,
    shareSheet: downloadingShareSheet,
    connectivity: browserConnectivity,
    dialogs: browserDialogs,
    syncStore: createPreviewSyncStore(files),
    apiBaseUrl: location.origin + apiPath,
    // A browser has no counterpart of these three.
    haptics: { triggerFeedback() {} },
    keepAwake: { setKeepAwake() {} },
    systemAppearance: { setColorScheme() {} },
  };
}
