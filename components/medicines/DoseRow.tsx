import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useEntryWrites } from '@/api/entries';
import { Button } from '@/components/ui/Button';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { sizes, type ToneName } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { MedicineValue } from '@/core/entries/values';
import type { Dose, DoseStatus } from '@/core/medicines/doses';
import { formatTime } from '@/core/wording';

const STATUS_LOOKS: Record<DoseStatus, { label: string; icon: IconName; tone: ToneName }> = {
  upcoming: { label: 'Later today', icon: 'time-outline', tone: 'neutral' },
  due: { label: 'Due', icon: 'alarm', tone: 'info' },
  missed: { label: 'Missed', icon: 'alert-circle', tone: 'warning' },
  taken: { label: 'Taken', icon: 'checkmark-circle', tone: 'success' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'neutral' },
};

interface DoseRowProps {
  dose: Dose;
  status: DoseStatus;
  today: string;
  zone: string;
}

export function DoseRow({
  dose: { medication, day, due, at, mark },
  status,
  today,
  zone,
}: DoseRowProps): ReactNode {
  const { now } = useServices();
  const { save, remove } = useEntryWrites();
  const onError = useErrorToast();
  // One id until it is undone, so that a double tap makes one entry.
  const [id, setId] = useState(() => randomUUID());
  const { name, dose } = medication;

  const marking = useMutation({
    mutationFn: (answer: MedicineValue['status']) =>
      save({
        id,
        type: 'medicine',
        source: 'manual',
        takenAt: now().toISOString(),
        value: { medicationId: medication.id, name, dose, due, status: answer },
      }),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError,
  });
  const undoing = useMutation({ mutationFn: remove, onMutate: () => setId(randomUUID()), onError });

  const time = `${day === today ? '' : 'Yesterday, '}${formatTime(at, zone)}`;
  const which = `${name}, ${time}`;
  const { label, icon, tone } = STATUS_LOOKS[status];
  // The badge takes the place of "Take", so that a second tap there does not undo the first.
  const actions = mark ? (
    <Row>
      <Button
        label="Undo"
        name={`Undo ${which}`}
        variant="plain"
        tone="neutral"
        isSmall
        onPress={() => undoing.mutate(mark)}
      />
      <IconBadge
        name={status === 'taken' ? 'checkmark' : 'remove'}
        tone={tone}
        size={sizes.target}
      />
    </Row>
  ) : (
    <Row gap="xxs">
      <Button
        label="Skip"
        name={`Skip ${which}`}
        variant="plain"
        tone="neutral"
        isSmall
        onPress={() => marking.mutate('skipped')}
      />
      <Button
        label="Take"
        name={`Take ${which}`}
        variant={status === 'due' ? 'filled' : 'soft'}
        isSmall
        onPress={() => marking.mutate('taken')}
      />
    </Row>
  );

  return (
    <ListRow
      title={name}
      detail={`${mark?.value.dose ?? dose} · ${time}`}
      trailing={actions}
      stacks
    >
      <Row gap="xs">
        <Icon name={icon} tone={tone} size={sizes.smallIcon} />
        <Text variant="label" tone={tone} fills>
          {mark && status === 'taken' ? `${label} at ${formatTime(mark.takenAt, zone)}` : label}
        </Text>
      </Row>
    </ListRow>
  );
}
