import { Mutex } from 'async-mutex';
import { createSound, type AudioSet } from 'react-native-nitro-sound';

import type { PlaybackListener, Player, Recorder } from '../services/types';
import { createAppDirectories } from './fileSystem';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DBFS = -60;
// Mono AAC at 22.05 kHz and 64 kbit/s. iOS release builds can corrupt the numeric options.
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };
const IS_METERING_ENABLED = true;

function convertDbfsToLevel(dbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

/**
 * The recorder and the player share the device's audio session, and nitro-sound does not guard
 * against overlapping calls, so one mutex serializes the operations of both.
 */
export function createAudioServices(): { recorder: Recorder; player: Player } {
  const sound = createSound();
  const mutex = new Mutex();
  let isRecording = false;
  let currentPlayback: { listener: PlaybackListener } | undefined;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  function assertNotRecording(path: string) {
    if (isRecording) throw new Error(`Cannot open "${path}" while a recording is in progress.`);
  }

  async function releaseRecorder() {
    isRecording = false;
    sound.removeRecordBackListener();
    await sound.stopRecorder();
  }

  async function releasePlayer() {
    if (!currentPlayback) return;
    currentPlayback = undefined;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  async function endPlayback() {
    currentPlayback?.listener.onEnd();
    await releasePlayer();
  }

  /** nitro-sound rejects these commands without a player, and audio can end at any moment. */
  function runPlaybackCommand(command: () => Promise<unknown>) {
    return mutex.runExclusive(async () => {
      if (currentPlayback) await command();
    });
  }

  const recorder: Recorder = {
    startRecording: (path, onProgress) =>
      mutex.runExclusive(async () => {
        assertNotRecording(path);
        await endPlayback();
        await createAppDirectories();
        sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
          onProgress({ elapsedMs: currentPosition, level: convertDbfsToLevel(currentMetering) }),
        );
        try {
          await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
          isRecording = true;
        } catch (error) {
          // A failed start leaves the iOS audio session active.
          await releaseRecorder();
          throw error;
        }
      }),

    stopRecording: () =>
      mutex.runExclusive(async () => {
        if (!isRecording) throw new Error('stopRecording was called with no active recording.');
        try {
          await releaseRecorder();
        } catch (error) {
          // A failed stop leaves Android's progress timer running. A second stop cancels it.
          await sound.stopRecorder();
          throw error;
        }
      }),
  };

  const player: Player = {
    startPlayback: (path, listener) =>
      mutex.runExclusive(async () => {
        assertNotRecording(path);
        await endPlayback();
        const playback = { listener };
        currentPlayback = playback;
        // The iOS progress timer cancels itself if it starts without a listener.
        sound.addPlayBackListener(({ currentPosition, duration }) =>
          listener.onProgress({ positionMs: currentPosition, durationMs: duration }),
        );
        sound.addPlaybackEndListener(() => {
          void mutex.runExclusive(async () => {
            if (currentPlayback === playback) await endPlayback();
          });
        });
        try {
          await sound.startPlayer(path);
        } catch (error) {
          await releasePlayer();
          throw error;
        }
      }),
    pausePlayback: () => runPlaybackCommand(() => sound.pausePlayer()),
    resumePlayback: () => runPlaybackCommand(() => sound.resumePlayer()),
    seekPlayback: (positionMs) => runPlaybackCommand(() => sound.seekToPlayer(positionMs)),
    stopPlayback: () => mutex.runExclusive(releasePlayer),
  };

  return { recorder, player };
}
