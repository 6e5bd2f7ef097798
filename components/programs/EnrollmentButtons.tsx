import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refusalOf } from '@/api/http';
import { useChangeEnrollment, useLeaveProgram } from '@/api/programs';
import { AskFirst } from '@/components/ui/AskFirst';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import type { Enrollment } from '@/core/programs/enrollment';

export function EnrollmentButtons({ enrollment }: { enrollment: Enrollment }): ReactNode {
  const change = useChangeEnrollment(enrollment.id);
  const leave = useLeaveProgram(enrollment.id);
  const isPaused = enrollment.state === 'paused';
  const isLastDay = enrollment.day === enrollment.dayCount;

  function offerPremium(error: Error): void {
    if (refusalOf(error)?.code !== 'premium_required') return;
    change.reset();
    router.push('/paywall');
  }

  return (
    <>
      <ErrorNotice error={change.error} />
      <Row>
        <AskFirst
          title="Leave this program?"
          text="If you join again, you start from day 1. Pausing keeps your place."
          confirmLabel="Leave program"
          write={leave}
        >
          {(ask) => <Button label="Leave" variant="soft" tone="danger" fills onPress={ask} />}
        </AskFirst>
        {isPaused && (
          <Button
            label="Resume"
            fills
            isBusy={change.isPending}
            onPress={() => change.mutate('active', { onError: offerPremium })}
          />
        )}
        {!isPaused && isLastDay && (
          <Button
            label="Finish"
            fills
            isBusy={change.isPending}
            onPress={() => change.mutate('completed')}
          />
        )}
        {!isPaused && !isLastDay && (
          <Button
            label="Pause"
            variant="soft"
            fills
            isBusy={change.isPending}
            onPress={() => change.mutate('paused')}
          />
        )}
      </Row>
    </>
  );
}
