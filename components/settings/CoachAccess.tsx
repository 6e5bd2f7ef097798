import { useState, type ReactNode } from 'react';
import { useLeaveCoach, useMyCoaches } from '@/api/coaches';
import { ProfileSwitch } from '@/components/settings/ProfileSwitch';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { titleOf, type Coach } from '@/core/coaches/coach';

export function CoachAccess(): ReactNode {
  const coaches = useMyCoaches().data?.coaches;
  const leave = useLeaveCoach();
  const [leaving, setLeaving] = useState<Coach>();
  const close = (): void => setLeaving(undefined);
  return (
    <Card title="Coaches" isList>
      <ProfileSwitch
        name="sharesLogs"
        icon="people-outline"
        title="Share my logs"
        detail="Your coaches see your entries and trends, with lows and highs flagged."
      />
      {coaches?.map((coach) => (
        <ListRow
          key={coach.id}
          title={coach.name}
          detail={titleOf(coach)}
          leading={<Avatar name={coach.name} />}
          trailing={
            <IconButton
              icon="person-remove-outline"
              tone="danger"
              label={`Remove ${coach.name}`}
              onPress={() => setLeaving(coach)}
            />
          }
        />
      ))}
      {leaving && (
        <ConfirmSheet
          title="Remove this coach?"
          text={`${leaving.name} will no longer see your logs or be able to write to you.`}
          confirm={{
            label: 'Remove coach',
            onPress: () => leave.mutate(leaving.id, { onSuccess: close }),
          }}
          isBusy={leave.isPending}
          error={leave.error}
          onClose={close}
        />
      )}
    </Card>
  );
}
