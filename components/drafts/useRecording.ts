import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/context/services';
import { MAX_RECORDING_SECONDS } from '@/core/drafts/capture';
import { msBetween } from '@/core/time';
import type { Recording } from '@/services/recorder';

const TICK_MS = 200;

interface RecordingControls {
  /** Undefined unless it is recording. */
  seconds?: number;
  isRefused: boolean;
  isBusy: boolean;
  hasFailed: boolean;
  start: () => void;
  finish: () => void;
}

/** A recording ends by itself at the limit or when the app is left. Closing its screen drops it. */
export function useRecording(onRecorded: (uri: string) => Promise<void>): RecordingControls {
  const { startRecording, now } = useServices();
  const underWay = useRef<Promise<Recording | null>>(null);
  const [timer, setTimer] = useState<{ startedAt: Date; seconds: number }>();
  const startedAt = timer?.startedAt;

  const starting = useMutation({
    mutationFn: () => (underWay.current ??= startRecording()),
    onSettled: (recording) => {
      if (recording) setTimer({ startedAt: now(), seconds: 0 });
      else underWay.current = null;
    },
  });

  const { mutate: finish, ...finishing } = useMutation({
    mutationFn: async () => {
      const started = underWay.current;
      underWay.current = null;
      setTimer(undefined);
      const recording = await started;
      if (recording) await onRecorded(await recording.finish());
    },
  });

  useEffect(() => {
    if (!startedAt) return;
    const ticking = setInterval(() => {
      const seconds = Math.floor(msBetween(startedAt, now()) / 1000);
      if (seconds >= MAX_RECORDING_SECONDS) finish();
      else setTimer((running) => running && { startedAt, seconds });
    }, TICK_MS);
    const stopWatchingFocus = focusManager.subscribe((isFocused) => isFocused || finish());
    return () => {
      clearInterval(ticking);
      stopWatchingFocus();
    };
  }, [startedAt, now, finish]);

  useEffect(() => {
    return () => void underWay.current?.then((recording) => recording?.cancel()).catch(() => {});
  }, []);

  return {
    seconds: timer?.seconds,
    isRefused: starting.data === null,
    isBusy: starting.isPending || finishing.isPending,
    hasFailed: !timer && (starting.isError || finishing.isError),
    start: starting.mutate,
    finish,
  };
}
