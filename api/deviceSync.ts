import { findFreshReading, sendNewRecords, type RecordRoute } from '@/api/deviceRecords';
import { deviceLinkSchema, type DeviceLink } from '@/core/devices/link';
import type { Access } from '@/core/devices/records';
import type { DraftOf } from '@/core/entries/entry';
import { alertFor } from '@/core/glucose/alerts';
import type { PhoneLink } from '@/storage/devices';
import type { Shelf } from '@/storage/shelf';

export const LINK_PATH = '/v1/devices/link';

/** Removing years of readings takes longer than a usual request. */
const REMOVAL_TIMEOUT_MS = 120_000;

export type SyncedEntries = 'keep' | 'remove';

interface DeviceSyncParts extends RecordRoute {
  phoneLink: Shelf<PhoneLink>;
  now: () => Date;
  onAlert: (reading: DraftOf<'glucose'>) => void;
}

export interface DeviceSync {
  connect: () => Promise<Access>;
  /** Joins the sync that is under way, if there is one. Does nothing unless connected. */
  run: () => Promise<void>;
  /** Resolves once the page that is on its way has arrived. */
  stop: () => Promise<void>;
  disconnect: (synced: SyncedEntries) => Promise<void>;
}

export function createDeviceSync(parts: DeviceSyncParts): DeviceSync {
  const { source, http, progress, phoneLink, now, onAlert } = parts;
  let running: Promise<void> | undefined;
  let isStopped = false;

  /** The server decides, since the member may have disconnected on another phone. */
  async function follow({ id: linkId, connected }: DeviceLink): Promise<void> {
    const known = phoneLink.get('link');
    if (known?.linkId !== linkId) await progress.replaceAll([]);
    await phoneLink.put({ ...known, id: 'link', linkId, connected });
  }

  async function alertOnFreshReading(link: PhoneLink): Promise<void> {
    // If glucose cannot be read, the sync that follows reports it.
    const reading = await findFreshReading(parts, now()).catch(() => undefined);
    if (!reading || reading.takenAt <= (link.checkedUpTo ?? '')) return;
    if (alertFor(reading.value.mgdl)) onAlert(reading);
    await phoneLink.settle(link, { ...link, checkedUpTo: reading.takenAt });
  }

  async function sync(): Promise<void> {
    const known = phoneLink.get('link');
    if (!known?.connected) return;
    await alertOnFreshReading(known);

    // Checked, since a Wi-Fi login page must not be taken for the server having our pages.
    const link = deviceLinkSchema.parse((await http.get(LINK_PATH)).data.link);
    await follow(link);
    if (!link.connected) return;

    await sendNewRecords(parts, () => isStopped);
    const hasSynced = progress.list().some((kind) => kind.state === 'upToDate');
    if (hasSynced && !isStopped) await http.post('/v1/devices/syncs', {});
  }

  /** One piece of work at a time, so that no page can arrive after its entries were removed. */
  function alone(work: () => Promise<void>): Promise<void> {
    isStopped = false;
    running = work().finally(() => {
      running = undefined;
    });
    return running;
  }

  async function stop(): Promise<void> {
    isStopped = true;
    await running?.catch(() => {});
  }

  return {
    async connect() {
      const access = await source.connect();
      if (access === 'granted') {
        const { data } = await http.put(LINK_PATH, { platform: source.platform });
        await follow(deviceLinkSchema.parse(data));
      }
      return access;
    },
    run: () => running ?? alone(sync),
    stop,
    async disconnect(synced) {
      await stop();
      await alone(async () => {
        const { data } = await http.delete(LINK_PATH, {
          params: { synced },
          timeout: REMOVAL_TIMEOUT_MS,
        });
        await follow(deviceLinkSchema.parse(data));
        await source.disconnect();
      });
    },
  };
}
