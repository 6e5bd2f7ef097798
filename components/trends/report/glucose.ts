import { periodDrawing, typicalDayDrawing } from '@/components/trends/charts/glucoseDrawings';
import { printedChart } from '@/components/trends/report/chart';
import {
  html,
  note,
  section,
  table,
  type Content,
  type Html,
} from '@/components/trends/report/html';
import { PAPER } from '@/components/trends/report/styles';
import type { Person } from '@/core/accounts/user';
import { describeReading } from '@/core/entries/describe';
import { formatInZone, MINUTE_MS, msBetween, type Period } from '@/core/time';
import { keyFiguresOf, summariseGlucose, summariseTypicalDay } from '@/core/trends/describeFigures';
import {
  describeInRange,
  hasTargets,
  limitsOf,
  rangeRowsOf,
  TARGETS_NOTE,
  type Target,
} from '@/core/trends/describeRanges';
import { showsTypicalDay, type GlucoseTrend, type Slot } from '@/core/trends/glucose';
import type { Lows } from '@/core/trends/report';
import { GMI_DAYS, GMI_WEAR_PERCENT } from '@/core/trends/sensor';
import { formatDuration, plural } from '@/core/wording';

const TYPICAL_DAY_HEIGHT = 230;
const PERIOD_HEIGHT = 170;

function targetCell(target?: Target): Content {
  if (!target) return '';
  return target.isMet
    ? `${target.text}: met`
    : html`<span class="outside">${target.text}: not met</span>`;
}

export function rangesSection(trend: GlucoseTrend, person: Person): Html {
  const { title, headline, sentence } = describeInRange(trend, person.glucoseUnit);
  const withTargets = hasTargets(trend, person);
  const rows = rangeRowsOf(trend, person);
  const parts = rows
    .filter(({ count }) => count > 0)
    .map(
      ({ range, count }) =>
        html`<div style="flex: ${count}; background: ${PAPER.ranges[range]}"></div>`,
    );
  return section(
    trend.sensor ? title : headline,
    html`<div class="bar">${parts.reverse()}</div>`,
    table(
      [
        'Range',
        person.glucoseUnit,
        trend.sensor ? 'Time' : 'Readings',
        withTargets ? 'Target' : '',
      ],
      rows.map(({ range, label, limits, amount, target }) => [
        html`<span class="dot" style="background: ${PAPER.ranges[range]}"></span>${label}`,
        limits,
        html`<b>${amount}</b>`,
        targetCell(target),
      ]),
    ),
    note(withTargets ? TARGETS_NOTE : sentence),
  );
}

export function figuresSection(trend: GlucoseTrend, person: Person): Html {
  const rows = keyFiguresOf(trend, person).map(({ label, value, sentence, target }) => [
    [label, note(trend.sensor ? targetCell(target) : sentence)],
    html`<b>${value}</b>`,
  ]);
  const method = `GMI = 3.31 + 0.02392 × mean mg/dL, given ${GMI_DAYS} days of sensor data at ${GMI_WEAR_PERCENT}% wear.`;
  return section(
    'Glucose in figures',
    table([], rows),
    trend.sensor && note(`Sensor data spans ${plural(trend.sensor.days, 'day')}. ${method}`),
  );
}

export function typicalDaySection(slots: Slot[], person: Person): Html {
  const key = 'Line: median. Dark band: 25th to 75th percentile. Light band: 5th to 95th.';
  const summary = summariseTypicalDay(slots, person.glucoseUnit);
  if (!showsTypicalDay(slots)) return section('A typical day', note(summary));
  return section(
    `A typical day, ${person.glucoseUnit}`,
    printedChart(typicalDayDrawing(slots, person, PAPER), TYPICAL_DAY_HEIGHT),
    note(key),
    note(summary),
  );
}

export function periodSection(trend: GlucoseTrend, period: Period, person: Person): Html {
  const key = `Line: each day’s average. ${trend.sensor ? 'Bars' : 'Dots'}: its lowest and highest reading.`;
  return section(
    `Day by day, ${person.glucoseUnit}`,
    printedChart(periodDrawing(trend, period, person, PAPER), PERIOD_HEIGHT),
    note(`${key} ${summariseGlucose(trend, person.glucoseUnit)}`),
  );
}

export function lowsSection(lows: Lows, { glucoseUnit: unit, timezone }: Person): Html {
  if (lows.count === 0) return section('Lows', html`<p>No reading was low.</p>`);
  const rows = lows.lowest.map(({ firstAt, lastAt, worst }) => [
    formatInZone(firstAt, timezone, 'EEE, MMM d, h:mm a'),
    worst.beyondSensor ? 'Below the sensor’s range' : describeReading(worst, unit),
    firstAt === lastAt ? 'One reading' : formatDuration(msBetween(firstAt, lastAt) / MINUTE_MS),
  ]);
  const veryLow = `${lows.veryLowCount || 'none'} went ${limitsOf('veryLow', unit)} ${unit}`;
  const atNight = `${lows.nightCount || 'none'} began between midnight and 6 AM`;
  return section(
    'Lows',
    html`<p><b>${plural(lows.count, 'low')}</b>, of which ${veryLow} and ${atNight}.</p>`,
    table(['Began', 'Lowest reading', 'First to last low reading'], rows),
    note([
      rows.length < lows.count && `These are the ${rows.length} lowest. `,
      'Low readings up to 30 minutes apart count as one low.',
    ]),
  );
}
