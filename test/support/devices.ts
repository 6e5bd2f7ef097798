import { randomUUID } from 'node:crypto';
import { create } from 'axios';
import { createDeviceSync } from '@/api/deviceSync';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import { emptyHealthSource } from '@/dev/standIns/healthSource';
import { clock } from '@/test/support/clock';

export const minutesAgo = (minutes) => shiftInstant(clock.now(), -minutes * MINUTE_MS);

/** A reading as a health platform gives it. */
export function glucoseRecord(mgdl, takenAt, fields = {}) {
  const value = { mgdl, context: 'random' };
  return {
    type: 'glucose',
    takenAt,
    value,
    deviceRecordId: randomUUID(),
    origin: 'sensor app',
    ...fields,
  };
}

/** A record as the phone sends it, with a new id each time. */
export const asEntry = (record) => ({ ...record, id: randomUUID(), source: 'device' });

export const sensorReading = (mgdl, takenAt, fields = {}) =>
  asEntry(glucoseRecord(mgdl, takenAt, fields));

export async function storedMgdl(member) {
  return (await member.entries({ type: 'glucose' })).map((entry) => entry.value.mgdl).reverse();
}

function shelfInMemory() {
  let items = new Map();
  return {
    list: () => [...items.values()],
    get: (id) => items.get(id),
    put: async (item) => void items.set(item.id, item),
    settle: async (item, outcome) => void items.set(item.id, outcome),
    replaceAll: async (wanted) => void (items = new Map(wanted.map((item) => [item.id, item]))),
  };
}

/** The phone's sync routine without its screens, connected to a fake platform and the real API. */
export async function connectedSync(server, member, source = emptyHealthSource()) {
  const http = create({
    baseURL: server.url,
    proxy: false,
    headers: { Authorization: `Bearer ${member.token}` },
  });
  const [progress, phoneLink, alerts] = [shelfInMemory(), shelfInMemory(), []];
  const onAlert = (reading) => alerts.push(reading.value.mgdl);
  const sync = createDeviceSync({
    source,
    http,
    progress,
    phoneLink,
    onAlert,
    now: clock.now,
    newId: randomUUID,
  });
  await sync.connect();
  return { ...sync, source, http, progress, alerts };
}
