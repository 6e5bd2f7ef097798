import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { refusalOf } from '@/api/http';
import { useChangeEnrollment } from '@/api/programs';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { ConfirmSheet } from '@/components/ui/Sheet';
import type { Enrollment } from '@/core/programs/enrollment';

export function EnrollmentButtons({ enrollment }: { enrollment: Enrollment }): ReactNode {
  const change = useChangeEnrollment(enrollment.id);
  const [isLeaving, setIsLeaving] = useState(false);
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
        <Button
          label="Leave"
          variant="soft"
          tone="danger"
          fills
          onPress={() => setIsLeaving(true)}
        />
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
      {isLeaving && (
        <ConfirmSheet
          title="Leave this program?"
          text="If you join again, you start from day 1. Pausing keeps your place."
          confirm={{ label: 'Leave program', onPress: () => change.mutate('left') }}
          isBusy={change.isPending}
          error={change.error}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
