import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refusalOf } from '@/api/http';
import { useMe } from '@/api/me';
import { useDeclineInvitation, useJoinProgram, usePrograms } from '@/api/programs';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useShowToast } from '@/context/toasts';
import type { Program } from '@/core/programs/program';

export function JoinButtons({ program }: { program: Program }): ReactNode {
  const { plan } = useMe();
  const showToast = useShowToast();
  const join = useJoinProgram(program.id);
  const decline = useDeclineInvitation(program.id);
  const isInvited = usePrograms().data?.programs.some(
    ({ id, invitedBy }) => id === program.id && invitedBy,
  );
  const isLocked =
    plan === 'free' && (program.premium || refusalOf(join.error)?.code === 'premium_required');

  function showTodaysTasks(): void {
    router.dismissTo('/');
    showToast({ text: `You joined ${program.title}` });
  }

  function openPaywall(): void {
    join.reset();
    router.push('/paywall');
  }

  return (
    <>
      <ErrorNotice error={join.error ?? decline.error} />
      {isLocked ? (
        <Button label="Unlock with Premium" icon="star" onPress={openPaywall} />
      ) : (
        // Joining replaces these buttons, and a callback passed to mutate() would go with them.
        <Button
          label="Join"
          isBusy={join.isPending}
          onPress={() => join.mutateAsync().then(showTodaysTasks, () => {})}
        />
      )}
      {isInvited && (
        <Button
          label="No, thanks"
          variant="plain"
          onPress={() => decline.mutate(undefined, { onSuccess: goBack })}
        />
      )}
    </>
  );
}
