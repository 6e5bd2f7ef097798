import { randomUUID } from 'node:crypto';
import {
  FILE_RECORD_PREFIX,
  type DateOrder,
  type ImportReport,
  type SkippedRows,
} from '@/core/devices/imports';
import { inBatches } from '@/core/entries/batch';
import type { Entry } from '@/core/entries/entry';
import { toInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { storeEntries } from '@/server/entries/save';
import { settleDateOrder } from '@/server/imports/dates';
import { findLayout, type Layout } from '@/server/imports/layout';
import { timeReadings, type FileReading } from '@/server/imports/readings';
import { readRows } from '@/server/imports/rows';
import { countSkips } from '@/server/imports/skips';
import { slicesOf } from '@/server/imports/slices';

const MAKERS: Record<Layout['format'], string> = { 'Dexcom Clarity': 'dexcom', LibreView: 'libre' };

interface ImportOptions {
  zone: string;
  dateOrder?: DateOrder;
  preview: boolean;
}

async function readFile(
  file: Uint8Array,
  { zone, dateOrder }: ImportOptions,
  now: Date,
): Promise<{ layout: Layout; readings: FileReading[]; skipped: SkippedRows[] }> {
  const { value: firstSlice = '' } = await slicesOf(file).next();
  const layout = findLayout(firstSlice);
  const skips = countSkips();
  const { rows, dates } = await readRows(file, layout, skips);
  const order = settleDateOrder(rows.length > 0 ? dates : [], dateOrder);
  const readings = await timeReadings(rows, { zone, order, now }, skips);
  return { layout, readings, skipped: skips.list() };
}

function entryOf({ key, time, value }: FileReading, { format, unit }: Layout): Entry {
  return {
    id: randomUUID(),
    type: 'glucose',
    source: 'device',
    takenAt: toInstant(time),
    value,
    deviceRecordId: `${FILE_RECORD_PREFIX}${MAKERS[format]}:${key}`,
    origin: `${format} file in ${unit}`,
  };
}

/** Saves a batch at a time. If it is cut short, importing the file again brings the rest. */
export async function importGlucoseFile(
  db: Db,
  userId: string,
  file: Uint8Array,
  options: ImportOptions,
  now: Date,
): Promise<ImportReport> {
  const { layout, readings, skipped } = await readFile(file, options, now);
  const [first, last] = [readings[0], readings.at(-1)];
  const report: ImportReport = {
    format: layout.format,
    unit: layout.unit,
    readings: readings.length,
    firstAt: first ? toInstant(first.time) : null,
    lastAt: last ? toInstant(last.time) : null,
    skipped,
    saved: 0,
    duplicates: 0,
  };
  if (options.preview) return report;

  for (const batch of inBatches(readings)) {
    const entries = batch.map((reading) => entryOf(reading, layout));
    const { saved, duplicates } = await storeEntries(db, userId, entries, now);
    report.saved += saved;
    report.duplicates += duplicates;
  }
  return report;
}
