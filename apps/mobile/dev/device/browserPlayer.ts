import type { PlaybackListener, Player } from '../../src/services/types';
import { readFile } from './browserFiles';

export function createBrowserPlayer(): Player {
  const audio = new Audio();
  let activeListener: PlaybackListener | null = null;

  function endPlayback() {
    const listener = activeListener;
    activeListener = null;
    audio.pause();
    URL.revokeObjectURL(audio.src);
    listener?.onEnd();
  }

  audio.onended = endPlayback;
  audio.ontimeupdate = () =>
    activeListener?.onProgress({
      positionMs: audio.currentTime * 1000,
      durationMs: audio.duration * 1000,
    });

  return {
    async startPlayback(path, listener) {
      endPlayback();
      audio.src = URL.createObjectURL(await readFile(path));
      activeListener = listener;
      await audio.play();
    },
    pausePlayback: () => Promise.resolve(audio.pause()),
    resumePlayback: () => audio.play(),
    seekPlayback(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    stopPlayback: () => Promise.resolve(endPlayback()),
  };
}
