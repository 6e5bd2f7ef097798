import type { ReactNode } from 'react';
import { useSignIn } from '@/api/me';
import { Logo } from '@/components/accounts/Logo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';

export function Welcome(): ReactNode {
  const signIn = useSignIn();
  const footer = (
    <>
      <ErrorNotice error={signIn.error} />
      <Button
        label={signIn.isError ? 'Try again' : 'Sign in'}
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
      <Text variant="small" tone="neutral" isCentered>
        New here? Signing in creates your account. Evenkeel is not a medical device.
      </Text>
    </>
  );
  return (
    <Screen title="" leave="none" footer={footer}>
      <Column isCentered>
        <Logo size={sizes.emblem} />
        <Column gap="xs">
          <Text role="heading" variant="figure" isCentered>
            Evenkeel
          </Text>
          <Text tone="neutral" isCentered>
            Steady days with diabetes, prediabetes, PCOS or weight goals.
          </Text>
        </Column>
      </Column>
      <Card isList>
        <ListRow
          icon="flash-outline"
          title="Two taps a reading"
          detail="Meals and medicines too, even offline"
        />
        <ListRow
          icon="stats-chart-outline"
          tone="blue"
          title="See what moves you"
          detail="Trends to bring to your doctor"
        />
        <ListRow
          icon="people-outline"
          tone="purple"
          title="Have people beside you"
          detail="Coaches, challenges and peer circles"
        />
      </Card>
    </Screen>
  );
}
