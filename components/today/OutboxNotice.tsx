import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useUnsentChanges } from '@/api/entries';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { useIsOnline } from '@/context/connection';
import { plural } from '@/core/wording';

/** Most sends are over by then, and Today should not jump for them. */
const SLOW_SEND_MS = 2000;

function SlowSendNotice({ text }: { text: string }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEND_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <Notice tone="neutral" icon="cloud-upload-outline" text={text} />;
}

export function OutboxNotice(): ReactNode {
  const isOnline = useIsOnline();
  const changes = useUnsentChanges();
  const failed = changes.filter((change) => change.refusal);
  const [firstFailed] = failed;

  if (firstFailed?.refusal) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={`${plural(failed.length, 'entry was', 'entries were')} not accepted`}
        text={firstFailed.refusal}
        action={{ label: 'Correct it', onPress: () => router.push(`/entries/${firstFailed.id}`) }}
      />
    );
  }
  if (changes.length === 0) {
    return <OfflineNotice text="You can keep logging. Entries are sent when you reconnect." />;
  }

  const pending = `${plural(changes.length, 'change')} pending, safe on this phone until sent.`;
  return isOnline ? <SlowSendNotice text={pending} /> : <OfflineNotice text={pending} />;
}
