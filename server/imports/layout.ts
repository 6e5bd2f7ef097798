import Papa from 'papaparse';
import type { GlucoseUnit } from '@/core/glucose/units';
import { Refusal } from '@/server/http/refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 16_384;
const GLUCOSE_UNIT = /(mg\/dl|mmol\/l)(?!\/)/i;

interface Columns {
  format: 'Dexcom Clarity' | 'LibreView';
  time: number;
  glucose: number;
  /** Dexcom's glucose column also holds calibrations and alert settings. */
  dexcom?: { event: number; transmitterTime: number };
}

export interface Layout extends Columns {
  unit: GlucoseUnit;
  delimiter: string;
  /** Counted from 1, as a spreadsheet does. */
  headerRow: number;
}

/** By the English names, or else by position: a translation keeps the order and the units. */
function columnsOf(names: string[]): Columns | undefined {
  const find = (name: RegExp): number | undefined => {
    const index = names.findIndex((each) => name.test(each));
    return index < 0 ? undefined : index;
  };
  const first = find(GLUCOSE_UNIT);
  if (first === undefined) return undefined;

  const hasRateColumn = /(mg\/dl|mmol\/l)\/min/i.test(names[first + 4] ?? '');
  const dexcomTime = find(/Thh:mm/i) ?? (hasRateColumn ? first - 6 : undefined);
  if (dexcomTime !== undefined) {
    const event = find(/event.type/i) ?? dexcomTime + 1;
    const dexcom = { event, transmitterTime: find(/transmitter.time/i) ?? first + 5 };
    return { format: 'Dexcom Clarity', time: dexcomTime, glucose: first, dexcom };
  }

  const hasScanColumn = first >= 2 && GLUCOSE_UNIT.test(names[first + 1] ?? '');
  const hasKetoneColumn = names.slice(first + 10).some((name) => /mmol\/l/i.test(name));
  const isNamedScan = /scan|escane/i.test(names[first + 1] ?? '');
  const isLibreOrder = hasScanColumn && (hasKetoneColumn || isNamedScan);
  const glucose =
    find(/historic.glucose.{0,3}(mg\/dl|mmol\/l)/i) ?? (isLibreOrder ? first : undefined);
  if (glucose === undefined) return undefined;
  return { format: 'LibreView', time: find(/timestamp|^\s*time\s*$/i) ?? glucose - 2, glucose };
}

function explainUnknown(head: string): string {
  if (head.trim() === '') return 'This file is empty.';
  if (head.startsWith('%PDF')) return 'This is a PDF report, not a CSV file.';
  if (head.startsWith('PK')) {
    return 'This is a spreadsheet workbook or a ZIP archive, not a CSV file.';
  }
  if (head.includes('\0')) return 'This file is not CSV text in UTF-8.';
  return 'This file does not have the time and glucose columns of a sensor export, with the unit in their names.';
}

/** Looks only at the start of the text, so that another kind of file is refused at once. */
export function findLayout(text: string): Layout {
  const head = text.slice(0, HEADER_WITHIN_CHARACTERS);
  for (const delimiter of DELIMITERS) {
    for (const [index, names] of Papa.parse<string[]>(head, { delimiter }).data.entries()) {
      const columns = names.length > 2 && columnsOf(names);
      if (!columns) continue;
      const unit = /mmol/i.test(names[columns.glucose] ?? '') ? 'mmol/L' : 'mg/dL';
      return { ...columns, unit, delimiter, headerRow: index + 1 };
    }
  }
  throw new Refusal(
    422,
    'unknown_file',
    `${explainUnknown(head)} Choose the CSV export from Dexcom Clarity or LibreView.`,
  );
}
