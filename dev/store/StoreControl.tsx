import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { AppearanceProvider } from '@/context/appearance';
import type { FakeStore } from '@/dev/store/fakeStore';
import type { PurchaseResult } from '@/services/billing';

const OUTCOMES: Record<PurchaseResult['outcome'], string> = {
  purchased: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};

const EVENTS = [
  ['approve', 'Approve'],
  ['renew', 'Renew'],
  ['cancel', 'Cancel'],
  ['failPayment', 'Fail a payment'],
  ['putOnHold', 'Put on hold'],
  ['lapse', 'Lapse'],
  ['refund', 'Refund'],
] as const;

/** A button over the billing screens that plays the store's part. */
export function StoreControl({ store }: { store: FakeStore }): ReactNode {
  const isOnBillingScreen = ['/paywall', '/subscription'].includes(usePathname());
  const [isOpen, setIsOpen] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseResult['outcome']>('purchased');
  if (!isOnBillingScreen) return null;

  function chooseOutcome(chosen: PurchaseResult['outcome']): void {
    store.setOutcome(chosen);
    setOutcome(chosen);
  }

  async function play(event: () => Promise<void>): Promise<void> {
    await event();
    setIsOpen(false);
    // As if the member came back from the store's own app.
    focusManager.onFocus();
  }

  return (
    <AppearanceProvider>
      <View
        style={{
          position: 'absolute',
          right: space.sm,
          top: (initialWindowMetrics?.insets.top ?? 0) + space.xs,
        }}
      >
        <Button
          label="Test store"
          icon="flask-outline"
          tone="warning"
          variant="plain"
          isSmall
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <SafeAreaProvider>
            <KeyboardProvider>
              <Sheet title="Test store" onClose={() => setIsOpen(false)}>
                <Field label="The next purchase">
                  <Chips options={OUTCOMES} value={outcome} onChange={chooseOutcome} />
                </Field>
                <Field label="The subscription bought here">
                  <Row wraps>
                    {EVENTS.map(([event, label]) => (
                      <Button
                        key={event}
                        label={label}
                        variant="soft"
                        isSmall
                        onPress={() => play(store[event])}
                      />
                    ))}
                  </Row>
                </Field>
              </Sheet>
            </KeyboardProvider>
          </SafeAreaProvider>
        )}
      </View>
    </AppearanceProvider>
  );
}
