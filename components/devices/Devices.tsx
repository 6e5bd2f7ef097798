import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  useConnectDevices,
  useDeviceLink,
  useDeviceSync,
  useIsPhoneConnected,
  useKindProgress,
} from '@/api/devices';
import { SensorAlarmsNotice } from '@/components/alerts/SensorAlarmsNotice';
import { AccessHelp } from '@/components/devices/AccessHelp';
import { SYNC_BENEFITS } from '@/components/devices/benefits';
import { DisconnectSheet } from '@/components/devices/DisconnectSheet';
import { KindList } from '@/components/devices/KindList';
import { SyncProgress } from '@/components/devices/SyncProgress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/context/clock';
import { useIsOnline } from '@/context/connection';
import { useServices } from '@/context/services';
import { PLATFORM_NAMES } from '@/core/devices/link';
import { accessProblemOf } from '@/core/devices/progress';
import { describeAge } from '@/core/wording';

function PlatformCard({ name }: { name: string }): ReactNode {
  const isConnected = useIsPhoneConnected();
  const { isPending } = useDeviceSync();
  const link = useDeviceLink().data?.link;
  const now = useNow();

  function describeState(): string | undefined {
    if (!isConnected) return link?.connected ? 'Not connected on this phone' : 'Not connected';
    if (isPending) return 'Syncing…';
    if (!link) return undefined;
    return link.lastSyncAt ? `Last sync ${describeAge(link.lastSyncAt, now)}` : 'Not synced yet';
  }

  return (
    <Card isList>
      <ListRow
        icon="heart"
        tone="red"
        title={name}
        detail={describeState()}
        stacks
        trailing={isConnected && <Tag label="Connected" tone="success" />}
      />
    </Card>
  );
}

export function Devices(): ReactNode {
  const name = PLATFORM_NAMES[useServices().healthSource.platform];
  const isConnected = useIsPhoneConnected();
  const isOnline = useIsOnline();
  const connect = useConnectDevices();
  const sync = useDeviceSync();
  const kinds = useKindProgress();
  const [isDisconnecting, setIsDisconnecting] = useState(false);

  const action = isConnected ? sync : connect;
  const problem = isConnected ? accessProblemOf(kinds) : connect.data;
  const footer = (
    <>
      {isOnline && <ErrorNotice error={action.error} />}
      <Button
        label={isConnected ? 'Sync now' : `Connect ${name}`}
        isBusy={action.isPending}
        onPress={action.mutate}
      />
    </>
  );

  return (
    <Screen title="Devices" footer={footer}>
      <OfflineNotice text={`Your readings wait in ${name} until you are back online.`} />
      <PlatformCard name={name} />
      {problem && problem !== 'granted' && <AccessHelp problem={problem} />}
      <SyncProgress />
      {isConnected ? (
        <KindList />
      ) : (
        <Card isList>
          {SYNC_BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </Card>
      )}
      <SensorAlarmsNotice />
      <Card isList>
        <ListRow
          icon="document-text-outline"
          title="Import a sensor file"
          detail="From Dexcom Clarity or LibreView"
          onPress={() => router.push('/imports/new')}
        />
      </Card>
      {isConnected && (
        <Button
          label="Disconnect"
          variant="plain"
          tone="danger"
          onPress={() => setIsDisconnecting(true)}
        />
      )}
      {isDisconnecting && <DisconnectSheet name={name} onClose={() => setIsDisconnecting(false)} />}
    </Screen>
  );
}
