import type { ReactNode } from 'react';
import { useMe, useUpdateProfile } from '@/api/me';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { useServices } from '@/context/services';
import { describeZone } from '@/core/wording';
import { offsetAt } from '@/core/zones';

/** Shows while the phone's clock and the member's zone disagree, as after a flight. */
export function ZoneOffer(): ReactNode {
  const { timezone } = useMe();
  const now = useNow();
  const update = useUpdateProfile();
  const phoneZone = useServices().phoneZone();
  if (offsetAt(now.getTime(), phoneZone) === offsetAt(now.getTime(), timezone)) return null;
  return (
    <>
      <Notice
        icon="globe-outline"
        text={`Your phone is on ${describeZone(phoneZone)} time, but your days and reminders follow ${describeZone(timezone)}.`}
        action={{
          label: `Use ${describeZone(phoneZone)} time`,
          onPress: () => update.mutate({ timezone: phoneZone }),
        }}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
