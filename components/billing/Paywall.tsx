import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import {
  useCheckout,
  useEntitlement,
  useStorePlans,
  type CheckoutRequest,
  type CheckoutResult,
} from '@/api/billing';
import { useMe } from '@/api/me';
import { Benefits } from '@/components/billing/Benefits';
import { PlanChoice } from '@/components/billing/PlanChoice';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/Loaded';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';
import { useIsOnline } from '@/context/connection';
import { useShowToast } from '@/context/toasts';
import { renewingPeriod } from '@/core/billing/entitlement';
import type { Billing, StorePlan } from '@/services/billing';

const STORE_UNREACHABLE = 'The store cannot be reached. Please try again in a moment.';

const RESULT_NOTICES: Partial<Record<CheckoutResult, { tone: ToneName; text: string }>> = {
  pending: {
    tone: 'info',
    text: 'Your purchase is waiting for approval. It starts as soon as the store confirms it.',
  },
  failed: { tone: 'danger', text: 'The purchase did not go through, and you were not charged.' },
  paidButUnreported: {
    tone: 'info',
    text: 'Your payment went through. Premium starts as soon as Evenkeel can be reached, with no second charge.',
  },
  nothingToRestore: { tone: 'neutral', text: 'This store account has no subscription to restore.' },
  storeUnreachable: { tone: 'danger', text: STORE_UNREACHABLE },
};

export function Paywall({ billing }: { billing: Billing }): ReactNode {
  const isPremium = useMe().plan === 'premium';
  const entitlement = useEntitlement().data;
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const plans = useStorePlans(billing);
  const checkout = useCheckout(billing);
  const [picked, setPicked] = useState<StorePlan>();
  // Neither the title nor the choice changes as a purchase goes through.
  const [title] = useState(isPremium ? 'Change plan' : 'Get Premium');
  const renewing = entitlement && renewingPeriod(entitlement);
  const current = plans.data?.find(({ period }) => period === renewing);
  const plan = picked ?? plans.data?.find((each) => each !== current) ?? current;
  const notice = checkout.data && RESULT_NOTICES[checkout.data];
  // A second tap can land before the button has re-rendered as busy.
  const isUnderWay = useRef(false);

  function start(request: CheckoutRequest): void {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setPicked(plan);
    checkout.mutate(request, {
      onSettled: (result) => {
        isUnderWay.current = false;
        if (result !== 'premium') return;
        goBack();
        showToast({ text: request.action === 'changePlan' ? 'Plan changed' : 'Premium is on' });
      },
    });
  }

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <ErrorNotice error={checkout.error} />
      {plan && (
        <Button
          label={
            plan.id === current?.id
              ? 'This is your plan'
              : `${renewing ? 'Switch to' : 'Buy for'} ${plan.price} a ${plan.period}`
          }
          isBusy={checkout.isPending}
          isDisabled={!isOnline || plan.id === current?.id}
          onPress={() => start({ action: isPremium ? 'changePlan' : 'buy', planId: plan.id })}
        />
      )}
      <Row gap="xxs">
        <Button
          label="Restore"
          variant="plain"
          isSmall
          fills
          isDisabled={!isOnline || checkout.isPending}
          onPress={() => start({ action: 'restore' })}
        />
        <Button
          label="Terms"
          variant="plain"
          isSmall
          fills
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          label="Privacy"
          variant="plain"
          isSmall
          fills
          onPress={() => router.push('/legal/privacy')}
        />
      </Row>
    </>
  );

  return (
    <Screen title={title} leave="close" footer={footer}>
      <OfflineNotice text="Reconnect to buy or restore." />

      {isOnline && plans.isPending && <Spinner />}
      {isOnline && !plans.isPending && !plan && (
        <Notice
          tone="danger"
          text={STORE_UNREACHABLE}
          action={{ label: 'Try again', onPress: plans.refetch }}
        />
      )}
      <PlanChoice plans={plans.data ?? []} chosen={plan} current={current} onChoose={setPicked} />
      {plan && (
        <Text variant="small" tone="neutral">
          Your store account is charged {plan.price} each {plan.period} until you cancel. Cancel
          there at least a day before it renews.
        </Text>
      )}
      <Benefits />
    </Screen>
  );
}
