import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useKindProgress } from '@/api/devices';
import { useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { AdviceSteps } from '@/components/alerts/AdviceSteps';
import { SensorAlarmsNotice } from '@/components/alerts/SensorAlarmsNotice';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useNow } from '@/context/clock';
import { describeReading } from '@/core/entries/describe';
import type { DraftOf } from '@/core/entries/entry';
import { adviceFor, alertFor, coachNoteFor } from '@/core/glucose/alerts';
import type { GlucoseUnit } from '@/core/glucose/units';
import { describeMoment } from '@/core/wording';

/** A reading straight from the health platform has no id yet. */
export type AlertParams = { id?: string; mgdl: string; shown: string; takenAt: string };

export function alertHref(
  { id, takenAt, value }: DraftOf<'glucose'> & { id?: string },
  unit: GlucoseUnit,
): Href {
  const params: AlertParams = {
    id,
    takenAt,
    mgdl: String(value.mgdl),
    shown: describeReading(value, unit),
  };
  return { pathname: '/alert', params };
}

export function GlucoseAlert({ id, mgdl, shown, takenAt }: AlertParams): ReactNode {
  const me = useMe();
  const now = useNow();
  const isFromSensor = !id;
  const isInOutbox = useUnsentChanges().some((change) => change.id === id);
  const isSynced = useKindProgress().some(
    ({ id: kind, newestAt = '' }) => kind === 'glucose' && newestAt >= takenAt,
  );
  const isSent = isFromSensor ? isSynced : !isInOutbox;
  const advice = adviceFor(Number(mgdl), takenAt, now);
  if (!advice) return <Redirect href="/" />;

  const isLow = alertFor(Number(mgdl)) === 'low';
  const tone = isLow ? 'danger' : 'orange';
  return (
    <Screen
      title={advice.title}
      leave="close"
      footer={<Button label="I understand" onPress={goBack} />}
    >
      <Column gap="xs" isCentered>
        <IconBadge name={isLow ? 'arrow-down' : 'arrow-up'} tone={tone} size={sizes.header} />
        <Text variant="figure" tone={tone} isCentered>
          {shown}
        </Text>
        <Text variant="small" tone="neutral">
          {isFromSensor ? 'From your device' : 'Saved'} ·{' '}
          {describeMoment(takenAt, now, me.timezone)}
        </Text>
      </Column>
      <AdviceSteps advice={advice} />
      <Notice tone="neutral" icon="person-outline" text={coachNoteFor({ ...me, isSent })} />
      {isFromSensor && <SensorAlarmsNotice />}
    </Screen>
  );
}
