import { DATE_ORDER_NEEDED, type DateOrder } from '@/core/devices/imports';
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDay } from '@/core/time';
import { Refusal } from '@/server/http/refusal';

const STAMP =
  /^(.{6,20}?)[T\s,]{1,3}(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?\s?(?:([ap])\.?\s?m\.?)?$/i;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** The date stays text until the whole file has shown which way round it is. */
export interface Stamp {
  date: string;
  clockMs: number;
}

const SPREADSHEET_DAYS = /^\d{5}([.,]\d+)?$/;

/** A cell that has lost its date format is saved as a count of days. */
function readDayCount(text: string): Stamp {
  const days = Number(text.replace(',', '.'));
  const seconds = Math.round(((days % 1) * DAY_MS) / 1000);
  return { date: shiftDay('1899-12-30', Math.floor(days)), clockMs: seconds * 1000 };
}

export function readStamp(text: string): Stamp | undefined {
  if (SPREADSHEET_DAYS.test(text)) return readDayCount(text);
  const [, date, hours, minutes, seconds = 0, half] = STAMP.exec(text) ?? [];
  let hour = Number(hours);
  if (!date || hour > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) {
    return undefined;
  }
  if (half) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  return { date, clockMs: hour * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * 1000 };
}

function yearMonthDay(
  [a = '', b = '', c = '']: string[],
  order: DateOrder,
): [string, string, string] {
  const isName = (part: string): boolean => /^[a-z]/i.test(part);
  if (/^\d{4}$/.test(a)) return [a, b, c];
  if (isName(a)) return [c, a, b];
  return isName(b) || order === 'dmy' ? [c, b, a] : [c, a, b];
}

/** The date's midnight as if in UTC, or undefined when there is no such date. */
export function readDate(text: string, order: DateOrder): number | undefined {
  const parts = text.split(/[-/.,\s]+/).filter(Boolean);
  const [yearText, monthText, dayText] = yearMonthDay(parts, order);
  if (parts.length !== 3 || !/^(19|20)?\d\d$/.test(yearText)) return undefined;

  const year = Number(yearText.padStart(4, '20'));
  const month = MONTHS.indexOf(monthText.slice(0, 3).toLowerCase()) + 1 || Number(monthText);
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(dayText);
  return exists ? date.getTime() : undefined;
}

/** The file's own dates decide where they can. Otherwise it takes the member's answer, or asks. */
export function settleDateOrder(dates: Iterable<string>, answer?: DateOrder): DateOrder {
  const examples: { dmy?: string; mdy?: string; either?: string } = {};
  for (const date of dates) {
    const [dayFirst, monthFirst] = [readDate(date, 'dmy'), readDate(date, 'mdy')];
    if (dayFirst === monthFirst) continue;
    if (monthFirst === undefined) examples.dmy ??= date;
    else if (dayFirst === undefined) examples.mdy ??= date;
    else examples.either ??= date;
  }

  const { dmy, mdy, either } = examples;
  if (dmy && mdy) {
    const message = `This file mixes dates with the day first (${dmy}) and the month first (${mdy}). Export it again.`;
    throw new Refusal(422, 'mixed_dates', message);
  }
  if (dmy) return 'dmy';
  if (mdy) return 'mdy';
  if (either && !answer) {
    const message = `The date ${either} can be read two ways. In this file, does the day or the month come first?`;
    throw new Refusal(422, DATE_ORDER_NEEDED, message);
  }
  return answer ?? 'dmy';
}
