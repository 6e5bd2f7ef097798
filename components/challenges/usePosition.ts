import { useQuery } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';
import { useMe } from '@/api/me';
import type { Position } from '@/core/challenges/place';
import { HOUR_MS } from '@/core/time';

async function readCoarsePosition(): Promise<Position | null> {
  const { granted } = await getForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Lowest,
      mayShowUserSettingsDialog: false,
    }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** Null unless the member has opted in and the phone can tell. It is held in memory, and never sent. */
export function usePosition(): Position | null {
  const { locationOptIn } = useMe();
  const { data } = useQuery({
    queryKey: ['position'],
    queryFn: readCoarsePosition,
    enabled: locationOptIn,
    retry: false,
  });
  return locationOptIn && data ? data : null;
}
