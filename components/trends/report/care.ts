import { LOOKS } from '@/components/entries/looks';
import { vitalDrawing } from '@/components/trends/charts/vitalDrawing';
import { printedChart } from '@/components/trends/report/chart';
import { html, note, section, table, type Html } from '@/components/trends/report/html';
import { PAPER } from '@/components/trends/report/styles';
import type { Person } from '@/core/accounts/user';
import { VITAL_LABELS, VITAL_UNITS } from '@/core/entries/describe';
import { vitalKindSchema } from '@/core/entries/values';
import { describeSchedule, type Medication } from '@/core/medicines/medication';
import { formatInZone, type Period } from '@/core/time';
import { courseOf, describeBmi } from '@/core/trends/describeVitals';
import { describeDoses, doseTotals } from '@/core/trends/doses';
import type { DoctorReport } from '@/core/trends/report';

const WEIGHT_HEIGHT = 130;

// No medicine may be left out of the two pages, so a long list displaces the chart, then the table.
const MAX_MEDICINES_WITH_CHART = 5;
const MAX_TABLED_MEDICINES = 10;

export function vitalsSection(
  { vitals, medications }: DoctorReport,
  period: Period,
  { timezone, heightCm }: Person,
): Html {
  const title = 'Weight and vitals';
  const bmi = describeBmi(vitals.weight, heightCm);
  const rows = vitalKindSchema.options.flatMap((kind) => {
    const course = courseOf(kind, vitals[kind]);
    if (!course) return [];
    const row = [
      `${VITAL_LABELS[kind]}, ${VITAL_UNITS[kind]}${kind === 'hba1c' ? ' (12 months)' : ''}`,
      course.start,
      course.change ?? '–',
      [html`<b>${course.current}</b>`, kind === 'weight' && bmi && ` (${bmi})`],
      formatInZone(course.currentAt, timezone, 'MMM d, yyyy'),
      course.average,
      vitals[kind].count,
    ];
    return [row];
  });
  if (rows.length === 0) return section(title, html`<p>None recorded.</p>`);

  const { points } = vitals.weight;
  const hasChart = points.length > 1 && medications.length <= MAX_MEDICINES_WITH_CHART;
  const color = PAPER.tones[LOOKS.weight.tone].strong;
  return section(
    title,
    table(['', 'Start', 'Change', 'Latest', 'On', 'Average', 'Times measured'], rows),
    hasChart && [
      note('Weight, kg'),
      printedChart(vitalDrawing(points, [color], period, timezone), WEIGHT_HEIGHT),
    ],
  );
}

function medicineList(medications: Medication[]): Html {
  if (medications.length === 0) return html`<p>None recorded.</p>`;
  const rows = medications.map((medication) => [
    html`<b>${medication.name}</b>`,
    medication.dose,
    describeSchedule(medication),
  ]);
  if (rows.length <= MAX_TABLED_MEDICINES) return table(['Medicine', 'Dose', 'When'], rows);
  const runIn = rows.map(([name, dose, when]) => html`${name} ${dose}: ${when}. `);
  return html`<p class="dense">${runIn}</p>`;
}

export function medicinesSection({ medications, adherence }: DoctorReport): Html {
  const doses = `Scheduled doses in this period: ${describeDoses(doseTotals(adherence))}.`;
  return section(
    'Current medicines',
    adherence.days.length > 0 &&
      html`<p>${doses} A missed dose is one that was not marked in the app.</p>`,
    medicineList(medications),
  );
}
