import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useAdherence } from '@/api/medicines';
import { LOOKS } from '@/components/entries/looks';
import { ChartCard } from '@/components/trends/ChartCard';
import { Loaded } from '@/components/ui/Loaded';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import type { Adherence } from '@/core/medicines/adherence';
import { sum } from '@/core/numbers';
import { daysOfPeriod, type Period } from '@/core/time';
import { formatCount, formatDay } from '@/core/wording';

interface AdherenceCardProps {
  person: Person;
  period: Period;
}

function AdherenceChart({ person, period, days }: AdherenceCardProps & Adherence): ReactNode {
  const { colors, ranges, tones } = useTheme();
  const taken = sum(days.map((day) => day.taken));
  const skipped = sum(days.map((day) => day.skipped));
  const missed = sum(days.map((day) => day.missed));
  const byDay = new Map(days.map((counts) => [counts.day, counts]));
  const data = daysOfPeriod(period, person.timezone).map((day) => ({
    taken: 0,
    skipped: 0,
    missed: 0,
    ...byDay.get(day),
    day: formatDay(day),
  }));

  return (
    <ChartCard
      title="Medicine doses"
      accessory={<Tag label={`${Math.floor((100 * taken) / (taken + skipped + missed))}% taken`} />}
      figures={{
        Taken: formatCount(taken),
        Skipped: formatCount(skipped),
        Missed: formatCount(missed),
      }}
    >
      {(frame) => (
        <BarChart
          {...frame}
          data={data}
          xKey="day"
          mode="stacked"
          series={[
            { yKey: 'taken', label: 'Taken', color: tones[LOOKS.medicine.tone].strong },
            { yKey: 'skipped', label: 'Skipped', color: colors.outline },
            { yKey: 'missed', label: 'Missed', color: ranges.high },
          ]}
          formatYLabel={(doses) => (Number.isInteger(doses) ? String(doses) : '')}
        />
      )}
    </ChartCard>
  );
}

export function AdherenceCard(props: AdherenceCardProps): ReactNode {
  return (
    <Loaded query={useAdherence(props.person.id, props.period)}>
      {({ days }) => days.length > 0 && <AdherenceChart {...props} days={days} />}
    </Loaded>
  );
}
