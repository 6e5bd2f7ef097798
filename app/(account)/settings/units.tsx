import { useState, type ReactNode } from 'react';
import { useMe, useUpdateProfile } from '@/api/me';
import { ZoneOffer } from '@/components/settings/ZoneOffer';
import { ZoneSheet } from '@/components/settings/ZoneSheet';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { UNIT_LABELS } from '@/core/glucose/units';
import { describeZone } from '@/core/wording';

export default function UnitsRoute(): ReactNode {
  const me = useMe();
  const update = useUpdateProfile();
  const [isPickingZone, setIsPickingZone] = useState(false);

  function pickZone(timezone: string): void {
    setIsPickingZone(false);
    update.mutate({ timezone });
  }

  return (
    <Screen title="Units and time zone">
      <ErrorNotice error={update.error} />
      <Card title="Glucose unit">
        <Chips
          options={UNIT_LABELS}
          value={me.glucoseUnit}
          onChange={(glucoseUnit) => update.mutate({ glucoseUnit })}
        />
        <Text variant="small" tone="neutral">
          Past readings are shown in the new unit too.
        </Text>
      </Card>
      <Card title="Time zone" isList>
        <ListRow
          icon="globe-outline"
          title={describeZone(me.timezone)}
          detail="Your days and reminders follow it"
          onPress={() => setIsPickingZone(true)}
        />
      </Card>
      <ZoneOffer />
      {isPickingZone && <ZoneSheet onPick={pickZone} onClose={() => setIsPickingZone(false)} />}
    </Screen>
  );
}
