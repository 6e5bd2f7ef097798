import type { ReactNode } from 'react';
import { LOOKS } from '@/components/entries/looks';
import { ChartCard, type TrendView } from '@/components/trends/ChartCard';
import { Legend } from '@/components/trends/charts/Legend';
import { Plot, SHORT_PLOT_HEIGHT } from '@/components/trends/charts/Plot';
import { vitalDrawing } from '@/components/trends/charts/vitalDrawing';
import { spokenFigures, type Figure } from '@/components/trends/FigureRow';
import { Tag } from '@/components/ui/Tag';
import type { ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { VITAL_LABELS, VITAL_UNITS } from '@/core/entries/describe';
import type { VitalKind } from '@/core/entries/values';
import { formatInZone } from '@/core/time';
import { courseOf, describeBmi, vitalNumbers, withVitalUnit } from '@/core/trends/describeVitals';
import { hba1cPeriodOf, type VitalSeries } from '@/core/trends/indicators';
import { plural } from '@/core/wording';

const LINE_TONES: Record<VitalKind, ToneName[]> = {
  weight: [LOOKS.weight.tone],
  bp: [LOOKS.vital.tone, 'neutral'],
  heartRate: [LOOKS.vital.tone],
  hba1c: [LOOKS.vital.tone],
};
const PRESSURE_NAMES = ['Systolic', 'Diastolic'];

interface VitalCardProps {
  kind: VitalKind;
  series: VitalSeries;
  view: TrendView;
}

export function VitalCard({ kind, series, view }: VitalCardProps): ReactNode {
  const { tones } = useTheme();
  const { timezone, heightCm } = view.person;
  const course = courseOf(kind, series);
  if (!course) return null;

  // Two numbers leave a figure no room for their unit, so it goes in the title.
  const title = kind === 'bp' ? `${VITAL_LABELS.bp}, ${VITAL_UNITS.bp}` : VITAL_LABELS[kind];
  const unit = kind === 'bp' ? undefined : VITAL_UNITS[kind];
  const figures: Figure[] = [
    { label: 'Start', value: course.start, unit },
    course.change
      ? { label: 'Change', value: course.change, unit }
      : { label: 'Change', value: '–' },
    { label: 'Current', value: course.current, unit },
  ];
  const colors = LINE_TONES[kind].map((tone) => tones[tone].strong);
  const period = kind === 'hba1c' ? hba1cPeriodOf(view.period) : view.period;
  const stops = series.points.map(({ at, numbers }) => ({
    x: Date.parse(at),
    y: Math.max(...numbers),
    describe: () => ({
      value: withVitalUnit(kind, vitalNumbers(kind, numbers)),
      details: [formatInZone(at, timezone, 'MMM d, h:mm a')],
    }),
  }));

  return (
    <ChartCard
      title={title}
      tag={kind === 'weight' ? describeBmi(series, heightCm) : undefined}
      rangeChip={kind === 'hba1c' ? <Tag label="12 months" /> : view.rangeChip}
      figures={figures}
    >
      <Plot
        drawing={vitalDrawing(series.points, colors, period, timezone)}
        summary={`${VITAL_LABELS[kind]} chart. ${plural(series.count, 'measurement')}, averaging ${withVitalUnit(kind, course.average)}. ${spokenFigures(figures)}.`}
        stops={stops}
        height={SHORT_PLOT_HEIGHT}
      />
      {kind === 'bp' && (
        <Legend
          items={colors.map((color, index) => ({ color, label: PRESSURE_NAMES[index] ?? '' }))}
        />
      )}
    </ChartCard>
  );
}
