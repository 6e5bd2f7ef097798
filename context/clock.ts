import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { localDay } from '@/core/time';

const TICK_MS = 15_000;

/** The time, kept fresh while the app is open and when it returns from the background. */
export function useNow(): Date {
  const { now } = useServices();
  const [time, setTime] = useState(now);

  useEffect(() => {
    const tick = (): void => setTime(now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatchingFocus = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, [now]);

  return time;
}

export function useLocalDay(zone: string): string {
  return localDay(useNow(), zone);
}
