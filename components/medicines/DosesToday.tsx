import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useMedicineLog } from '@/api/medicines';
import { DoseRow } from '@/components/medicines/DoseRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/context/clock';
import { dosesBetween, isListedToday, statusOf } from '@/core/medicines/doses';
import { localDay, shiftDay } from '@/core/time';

export function DosesToday(): ReactNode {
  const zone = useMe().timezone;
  const now = useNow();
  const today = localDay(now, zone);
  const log = useMedicineLog(today);
  const sinceYesterday = useMemo(() => dosesBetween(shiftDay(today, -1), today, log), [today, log]);
  const doses = sinceYesterday.filter((dose) => isListedToday(dose, now, zone));
  const asNeeded = log.medications.filter(
    ({ active, frequency }) => active && frequency === 'asNeeded',
  );
  if (doses.length + asNeeded.length === 0) return null;

  return (
    <Section
      title="Medicines"
      action={{ label: 'Manage', onPress: () => router.push('/medicines') }}
    >
      <Card isList>
        {doses.map((dose) => (
          <DoseRow
            key={dose.medication.id + dose.due}
            dose={dose}
            status={statusOf(dose, now)}
            today={today}
            zone={zone}
          />
        ))}
        {asNeeded.map(({ id, name, dose }) => (
          <ListRow
            key={id}
            title={name}
            detail={`As needed · ${dose}`}
            stacks
            trailing={
              <Button
                label="Log"
                name={`Log ${name}`}
                variant="soft"
                isSmall
                onPress={() => router.push(`/log/medicine?kind=${id}`)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
