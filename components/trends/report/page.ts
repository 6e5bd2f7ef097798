import { medicinesSection, vitalsSection } from '@/components/trends/report/care';
import {
  figuresSection,
  lowsSection,
  periodSection,
  rangesSection,
  typicalDaySection,
} from '@/components/trends/report/glucose';
import { html, note, type Content, type Html } from '@/components/trends/report/html';
import { STYLES } from '@/components/trends/report/styles';
import { describeConditions, type Person } from '@/core/accounts/user';
import { daysOfPeriod, localDay, type Period } from '@/core/time';
import { lastDayOf } from '@/core/trends/indicators';
import type { DoctorReport } from '@/core/trends/report';
import { describeZone, formatDay } from '@/core/wording';

interface ReportInput {
  report: DoctorReport;
  person: Person;
  period: Period;
  today: string;
}

const fullDate = (day: string): string => formatDay(day, 'MMM d, yyyy');

function header({ report: { birthYear }, person, period }: ReportInput): Html {
  const zone = person.timezone;
  const about = [birthYear && `Born ${birthYear}`, describeConditions(person.conditions)];
  const dates = `${fullDate(localDay(period.from, zone))} – ${fullDate(lastDayOf(period, zone))}`;
  return html`<header>
    <div>
      <h1>${person.name}</h1>
      <p>${about.filter(Boolean).join(' · ')}</p>
    </div>
    <div>
      <p class="brand">Evenkeel report</p>
      <p>${dates} (${daysOfPeriod(period, zone).length} days)</p>
    </div>
  </header>`;
}

/** Fills the first page, and begins the second. */
function glucosePart(input: ReportInput): Content {
  const { report, person, period } = input;
  return [
    html`<div class="columns">
      ${rangesSection(report.glucose, person)}${figuresSection(report.glucose, person)}
    </div>`,
    typicalDaySection(report.typicalDay.slots, person),
    periodSection(report.glucose, period, person),
    html`<div class="next-page">${header(input)}</div>`,
    lowsSection(report.lows, person),
  ];
}

export function reportPage(input: ReportInput): string {
  const { report, person, period, today } = input;
  const hasGlucose = report.glucose.count > 0;
  const smallPrint = [
    `Made on ${fullDate(today)} from what was logged, synced or imported. Time zone: ${describeZone(person.timezone)}. `,
    hasGlucose
      ? 'Ranges follow Battelino et al., Diabetes Care 2019. '
      : 'No glucose was recorded in this period. ',
    'This report is not a diagnosis.',
  ];
  const body = [
    header(input),
    hasGlucose && glucosePart(input),
    vitalsSection(report, period, person),
    medicinesSection(report),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Evenkeel report</title>
        ${STYLES}
      </head>
      <body>
        ${body}
        <footer>${note(smallPrint)}</footer>
      </body>
    </html>`.markup;
}
