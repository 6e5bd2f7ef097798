import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMedications } from '@/api/medicines';
import { LOOKS } from '@/components/entries/looks';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { describeSchedule, type Medication } from '@/core/medicines/medication';

function MedicationRow({ medication }: { medication: Medication }): ReactNode {
  const { id, name, dose, active } = medication;
  return (
    <ListRow
      icon={LOOKS.medicine.icon}
      tone={active ? LOOKS.medicine.tone : 'neutral'}
      title={name}
      detail={`${dose} · ${describeSchedule(medication)}`}
      onPress={() => router.push(`/medicines/${id}/edit`)}
    >
      {!active && (
        <Row>
          <Tag label="Paused" icon="pause" />
        </Row>
      )}
    </ListRow>
  );
}

export function MedicineList(): ReactNode {
  return (
    <Screen
      title="Medicines"
      footer={
        <Button label="Add a medicine" icon="add" onPress={() => router.push('/medicines/new')} />
      }
    >
      <ReminderBanner />
      <Loaded query={useMedications()}>
        {(medications) =>
          medications.length === 0 ? (
            <EmptyState
              {...LOOKS.medicine}
              title="No medicines yet"
              text="Add what you take, and Today will list each dose to mark in one tap."
            />
          ) : (
            <Card isList>
              {medications.map((medication) => (
                <MedicationRow key={medication.id} medication={medication} />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
