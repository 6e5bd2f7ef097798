import { useState, type ReactNode } from 'react';
import { useBookConsult } from '@/api/consults';
import { useMe } from '@/api/me';
import { usePushPermission, useRequestPush } from '@/api/reminders';
import type { ChosenSlot } from '@/components/consults/SlotPicker';
import { goBack } from '@/components/navigation/goBack';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/context/clock';
import { useShowToast } from '@/context/toasts';
import { titleOf } from '@/core/coaches/coach';
import { REMIND_MINUTES } from '@/core/consults/consult';
import { describeMoment } from '@/core/wording';

export function BookingSheet({
  coach,
  start,
  onClose,
}: ChosenSlot & { onClose: () => void }): ReactNode {
  const { timezone, sharesLogs } = useMe();
  const when = describeMoment(start, useNow(), timezone);
  const [shareLogs, setShareLogs] = useState(false);
  const book = useBookConsult();
  const permission = usePushPermission();
  const requestPush = useRequestPush();
  const showToast = useShowToast();

  function onSuccess(): void {
    if (permission === 'undetermined') requestPush.mutate();
    onClose();
    goBack();
    showToast({ text: 'Consult booked' });
  }

  return (
    <Sheet title="Book this consult?" onClose={onClose}>
      <Card isList>
        <ListRow
          leading={<Avatar name={coach.name} />}
          title={coach.name}
          detail={titleOf(coach)}
        />
        <ListRow
          icon="calendar-outline"
          title={when}
          detail={
            permission === 'denied'
              ? 'Notifications are off, so its reminder shows only while Evenkeel is open.'
              : `You get a reminder ${REMIND_MINUTES} minutes before.`
          }
        />
        {sharesLogs ? (
          <ListRow
            icon="eye-outline"
            title="They will see your logs"
            detail="You share them with your coaches. Change that in Profile, under Privacy."
          />
        ) : (
          <SwitchRow
            icon="eye-outline"
            title="Share my logs"
            detail={`With ${coach.name} and any other coach of yours.`}
            value={shareLogs}
            onChange={setShareLogs}
          />
        )}
      </Card>
      <ErrorNotice error={book.error} />
      <Button
        label="Confirm booking"
        isBusy={book.isPending}
        onPress={() => book.mutate({ coachId: coach.id, start, shareLogs }, { onSuccess })}
      />
    </Sheet>
  );
}
