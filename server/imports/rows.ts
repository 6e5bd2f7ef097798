import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { MAX_MGDL, MIN_MGDL, type GlucoseValue } from '@/core/entries/values';
import { toMgdl, type GlucoseUnit } from '@/core/glucose/units';
import { readDecimal } from '@/core/numbers';
import { Refusal } from '@/server/http/refusal';
import { readStamp, type Stamp } from '@/server/imports/dates';
import type { Layout } from '@/server/imports/layout';
import type { Skips } from '@/server/imports/skips';
import { slicesOf } from '@/server/imports/slices';

const LONGEST_VALUE = 24;

const SENSOR_LOW: GlucoseValue = { mgdl: 40, context: 'random', beyondSensor: 'low' };
const SENSOR_HIGH: GlucoseValue = { mgdl: 400, context: 'random', beyondSensor: 'high' };
const LOW_WORD = /^(low?|niedrig|baj[oa]|bas(se|so)?|baixo|laag|lågt?|lavt?|matala|niski)$/i;
const HIGH_WORD = /^(hi(gh)?|hoch|alt[oa]|haute?|élevée?|hoog|högt?|hø[jy]t?|korkea|wysoki)$/i;

export interface ReadingRow extends Stamp {
  row: number;
  value: GlucoseValue;
}

function readValue(text: string, unit: GlucoseUnit): GlucoseValue | undefined {
  if (text.length > LONGEST_VALUE) return undefined;
  const amount = readDecimal(text);
  if (amount !== null) return { mgdl: toMgdl(amount, unit), context: 'random' };
  if (LOW_WORD.test(text)) return SENSOR_LOW;
  return HIGH_WORD.test(text) ? SENSOR_HIGH : undefined;
}

/** Should a language translate "EGV", a sensor's rows are still those with a transmitter time. */
function isSensorEvent(cell: (column: number) => string, { dexcom }: Layout): boolean {
  if (!dexcom) return true;
  const event = cell(dexcom.event);
  return (
    /^EGV$/i.test(event) ||
    (/^\d+$/.test(cell(dexcom.transmitterTime)) && !/[ck]alibr/i.test(event))
  );
}

function eachRow(
  file: Uint8Array,
  delimiter: string,
  visit: (cells: string[], row: number) => void,
): Promise<void> {
  let row = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(slicesOf(file)), {
      delimiter,
      chunk({ data, errors }) {
        for (const cells of data) visit(cells, ++row);
        if (errors.some((error) => error.code === 'MissingQuotes')) {
          const message = `Row ${row} opens a quotation mark and never closes it. Export the file again.`;
          reject(new Refusal(422, 'damaged_file', message));
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}

/** The file's sensor readings, and the dates of all its rows, since any of them can show their order. */
export async function readRows(
  file: Uint8Array,
  layout: Layout,
  skips: Skips,
): Promise<{ rows: ReadingRow[]; dates: Set<string> }> {
  const rows: ReadingRow[] = [];
  const dates = new Set<string>();

  await eachRow(file, layout.delimiter, (cells, row) => {
    if (row <= layout.headerRow || cells.every((each) => each.trim() === '')) return;
    const cell = (column: number): string => cells[column]?.trim() ?? '';
    const stamp = readStamp(cell(layout.time));
    if (stamp) dates.add(stamp.date);

    const value = readValue(cell(layout.glucose), layout.unit);
    if (!isSensorEvent(cell, layout) || cell(layout.glucose) === '') skips.add('notReading', row);
    else if (!stamp) skips.add('badTime', row);
    else if (!value) skips.add('badValue', row);
    else if (value.mgdl < MIN_MGDL || value.mgdl > MAX_MGDL) skips.add('impossible', row);
    else rows.push({ row, date: stamp.date, clockMs: stamp.clockMs, value });
  });
  return { rows, dates };
}
