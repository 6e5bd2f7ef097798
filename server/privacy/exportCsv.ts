import Papa from 'papaparse';
import type { Person } from '@/core/accounts/user';
import { carbsOf } from '@/core/entries/describe';
import type { Entry } from '@/core/entries/entry';
import type { VitalKind } from '@/core/entries/values';
import { glucoseNumber } from '@/core/glucose/units';
import { sum } from '@/core/numbers';
import { formatInZone, MINUTE_MS, msBetween } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { entriesOf, newestEntries } from '@/server/entries/read';

const PAGE_SIZE = 500;

/** Without it, Excel reads UTF-8 as another encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's own pattern misses a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

const COLUMNS = [
  'local_time',
  'utc_time',
  'type',
  'detail',
  'glucose_mgdl',
  'glucose_mmol',
  'carbs_g',
  'kcal',
  'minutes',
  'steps',
  'weight_kg',
  'systolic',
  'diastolic',
  'heart_rate',
  'hba1c_percent',
  'dose',
  'status',
  'note',
  'source',
] as const;
type Column = (typeof COLUMNS)[number];
type Cells = Partial<Record<Column, string | number | null>>;

const VITAL_COLUMNS: Record<VitalKind, Column> = {
  weight: 'weight_kg',
  bp: 'systolic',
  heartRate: 'heart_rate',
  hba1c: 'hba1c_percent',
};

function cellsOfValue({ type, value }: Entry): Cells {
  switch (type) {
    case 'glucose':
      return {
        detail: value.context,
        glucose_mgdl: value.mgdl,
        glucose_mmol: glucoseNumber(value.mgdl, 'mmol/L'),
        status: value.beyondSensor && `too ${value.beyondSensor} for the sensor`,
      };
    case 'meal':
      return {
        detail: value.items.map((item) => item.name).join('; '),
        carbs_g: carbsOf(value.items),
        kcal: Math.round(sum(value.items.map((item) => item.kcal))),
      };
    case 'activity':
      return { detail: value.kind, minutes: value.minutes, steps: value.steps };
    case 'vital':
      return {
        detail: value.kind,
        [VITAL_COLUMNS[value.kind]]: value.numbers[0],
        diastolic: value.numbers[1],
      };
    case 'sleep':
      return {
        detail: `${value.start} to ${value.end}`,
        minutes: Math.round(msBetween(value.start, value.end) / MINUTE_MS),
      };
    case 'medicine':
      return { detail: value.name, dose: value.dose, status: value.status };
  }
}

function cellsOf(entry: Entry, zone: string): (string | number | null | undefined)[] {
  const { type, note, source, takenAt } = entry;
  const cells: Cells = {
    type,
    note,
    source,
    utc_time: takenAt,
    local_time: formatInZone(takenAt, zone, 'yyyy-MM-dd HH:mm'),
    ...cellsOfValue(entry),
  };
  return COLUMNS.map((column) => cells[column]);
}

/** Every entry, newest first, in pieces. */
export async function* exportAsCsv(db: Db, { id, timezone }: Person): AsyncGenerator<string> {
  yield `${BYTE_ORDER_MARK}${COLUMNS.join()}\r\n`;
  let last: Entry | undefined;
  do {
    const cursor = last && { at: last.takenAt, id: last.id };
    const entries = await newestEntries(db, entriesOf(db, id), { limit: PAGE_SIZE, cursor });
    if (entries.length === 0) return;
    const rows = entries.map((entry) => cellsOf(entry, timezone));
    yield `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
    last = entries[PAGE_SIZE - 1];
  } while (last);
}
