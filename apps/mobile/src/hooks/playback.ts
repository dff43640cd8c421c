import { focusManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { resolveRecordingPath } from '../database/recordingFiles';
import { useServices } from '../services/ServicesContext';
import type { PlaybackListener } from '../services/types';

type PlaybackStatus = 'stopped' | 'playing' | 'paused' | 'failed';

/** Plays one recording. `knownDurationMs` stands until the player reports the real duration. */
export function usePlayback(audioPath: string, knownDurationMs: number) {
  const { player, files } = useServices();
  const path = resolveRecordingPath(files, audioPath);
  const [status, setStatus] = useState<PlaybackStatus>('stopped');
  const [positionMs, setPositionMs] = useState(0);
  const [durationMs, setDurationMs] = useState(knownDurationMs);
  // Set while the device's one player belongs to this hook.
  const activeListener = useRef<PlaybackListener | null>(null);

  const { data: fileExists } = useQuery({
    queryKey: ['recordingExists', path],
    queryFn: () => files.fileExists(path),
    gcTime: 0,
  });

  const resetPlayback = useCallback((nextStatus: PlaybackStatus) => {
    activeListener.current = null;
    setStatus(nextStatus);
    setPositionMs(0);
  }, []);

  const handleFailure = () => resetPlayback('failed');

  async function startPlayback() {
    const listener: PlaybackListener = {
      onProgress(progress) {
        if (activeListener.current !== listener) return;
        setPositionMs(progress.positionMs);
        if (progress.durationMs > 0) setDurationMs(progress.durationMs);
      },
      onEnd() {
        if (activeListener.current === listener) resetPlayback('stopped');
      },
    };
    activeListener.current = listener;
    await player.startPlayback(path, listener);
    if (positionMs > 0) await player.seekPlayback(positionMs);
  }

  const pausePlayback = useCallback(() => {
    setStatus('paused');
    player.pausePlayback().catch(() => resetPlayback('failed'));
  }, [player, resetPlayback]);

  // In the background Android would play on without controls, and iOS stops without an event.
  useEffect(() => {
    if (status !== 'playing') return;
    return focusManager.subscribe((isFocused) => {
      if (!isFocused) pausePlayback();
    });
  }, [status, pausePlayback]);

  function togglePlayback() {
    if (status === 'playing') {
      pausePlayback();
    } else {
      setStatus('playing');
      (activeListener.current ? player.resumePlayback() : startPlayback()).catch(handleFailure);
    }
  }

  function seekPlayback(targetMs: number) {
    const clampedMs = Math.min(Math.max(targetMs, 0), durationMs);
    setPositionMs(clampedMs);
    if (activeListener.current) player.seekPlayback(clampedMs).catch(handleFailure);
  }

  const stopPlayback = useCallback(() => {
    if (activeListener.current === null) return;
    resetPlayback('stopped');
    player.stopPlayback().catch(() => resetPlayback('failed'));
  }, [player, resetPlayback]);

  return {
    status,
    positionMs,
    durationMs,
    isFileMissing: fileExists === false,
    togglePlayback,
    seekPlayback,
    stopPlayback,
  };
}
