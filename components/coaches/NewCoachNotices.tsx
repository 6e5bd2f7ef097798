import type { ReactNode } from 'react';
import { useDismissNewCoach, useMyCoaches } from '@/api/coaches';
import { useMe } from '@/api/me';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { titleOf } from '@/core/coaches/coach';

export function NewCoachNotices(): ReactNode {
  const { sharesLogs } = useMe();
  const dismiss = useDismissNewCoach();
  const onError = useErrorToast();
  const newCoaches = useMyCoaches().data?.coaches.filter((coach) => coach.isNew);
  return newCoaches?.map((coach) => (
    <Notice
      key={coach.id}
      icon="person-add-outline"
      title={`${coach.name} is now your ${titleOf(coach).toLowerCase()}`}
      text={`They ${sharesLogs ? 'can' : 'cannot'} see your logs. You can change that in Profile, under Privacy.`}
      action={{ label: 'Got it', onPress: () => dismiss.mutate(coach.id, { onError }) }}
    />
  ));
}
