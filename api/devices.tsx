import {
  focusManager,
  onlineManager,
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '@/api/account';
import { createDeviceSync, LINK_PATH, type DeviceSync, type SyncedEntries } from '@/api/deviceSync';
import { ENTRIES_KEY } from '@/api/entries';
import { useShelf, useShelfItems } from '@/api/kept';
import { refreshReads } from '@/api/refresh';
import { useRead, type Write } from '@/api/requests';
import { useRequired } from '@/context/required';
import { useServices } from '@/context/services';
import type { DeviceLink } from '@/core/devices/link';
import { notStarted, type KindProgress } from '@/core/devices/progress';
import { healthKindSchema, type Access } from '@/core/devices/records';
import type { DraftOf } from '@/core/entries/entry';
import type { Episode } from '@/core/glucose/episodes';
import { PHONE_LINK, SYNC_PROGRESS } from '@/storage/devices';

const DEVICES_KEY = ['devices'];

interface Syncing {
  routine: DeviceSync;
  sync: Write;
  alertReading?: DraftOf<'glucose'>;
}

const SyncingContext = createContext<Syncing | null>(null);

/** Whether this phone syncs. The server's link may be that of another phone. */
export function useIsPhoneConnected(): boolean {
  return useShelfItems(PHONE_LINK).some((link) => link.connected);
}

/** Syncs on connecting, whenever the app opens, and when the network returns. */
export function DeviceSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { http } = useAccount();
  const { healthSource: source, now } = useServices();
  const queryClient = useQueryClient();
  const isConnected = useIsPhoneConnected();
  const phoneLink = useShelf(PHONE_LINK);
  const progress = useShelf(SYNC_PROGRESS);
  const [alertReading, onAlert] = useState<DraftOf<'glucose'>>();
  const [routine] = useState(() =>
    createDeviceSync({ source, http, phoneLink, progress, now, onAlert, newId: randomUUID }),
  );
  const sync = useMutation({
    mutationFn: routine.run,
    onSettled: () => refreshAfterSync(queryClient),
  });

  const { mutate: startSync } = sync;
  useEffect(() => {
    if (!isConnected) return;
    // The platforms refuse reads from the background.
    const syncIf = (isBack: boolean): void => {
      if (isBack && focusManager.isFocused()) startSync();
    };
    const stopWatchingFocus = focusManager.subscribe(syncIf);
    const stopWatchingNetwork = onlineManager.subscribe(syncIf);
    startSync();
    return () => {
      stopWatchingFocus();
      stopWatchingNetwork();
      void routine.stop();
    };
  }, [isConnected, routine, startSync]);

  return <SyncingContext value={{ routine, sync, alertReading }}>{children}</SyncingContext>;
}

function refreshAfterSync(queryClient: QueryClient): void {
  for (const queryKey of [ENTRIES_KEY, DEVICES_KEY]) {
    void refreshReads(queryClient, queryKey);
  }
}

/** The one sync, shared by every screen. */
export function useDeviceSync(): Write {
  return useRequired(SyncingContext).sync;
}

/** The latest fresh low or high that a sync has found. */
export function useSensorAlert(): DraftOf<'glucose'> | undefined {
  return useRequired(SyncingContext).alertReading;
}

export function useConnectDevices(): Write<void, Access> {
  return useMutation({ mutationFn: useRequired(SyncingContext).routine.connect });
}

export function useDisconnectDevices(): Write<SyncedEntries> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useRequired(SyncingContext).routine.disconnect,
    onSettled: () => refreshAfterSync(queryClient),
  });
}

export function useKindProgress(): KindProgress[] {
  const started = useShelfItems(SYNC_PROGRESS);
  return healthKindSchema.options.map(
    (kind) => started.find(({ id }) => id === kind) ?? notStarted(kind),
  );
}

export function useDeviceLink(): UseQueryResult<{ link: DeviceLink | null }> {
  return useRead(DEVICES_KEY, LINK_PATH);
}

export function useRecentEpisodes(): UseQueryResult<{ episodes: Episode[] }> {
  return useRead(ENTRIES_KEY, '/v1/today/episodes');
}
