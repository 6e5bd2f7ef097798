import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/Sheet';

/** Asks before typed text is lost, whether by the close button, a swipe or Android's back. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  function discard(action: NavigationAction): void {
    setLeaving(undefined);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      text="What you entered here has not been saved."
      confirm={{ label: 'Discard', onPress: () => discard(leaving) }}
      cancelLabel="Keep editing"
      onClose={() => setLeaving(undefined)}
    />
  );
}
