import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { ConfirmSheet } from '@/components/ui/Sheet';

const LeaveUnasked = createContext(goBack);

/** Goes back without asking about changes, as when the form's subject has just been deleted. */
export function useLeaveUnasked(): () => void {
  return use(LeaveUnasked);
}

interface DiscardGuardProps {
  hasChanges: boolean;
  children?: ReactNode;
}

/** Asks before typed text is lost, whether by the close button, a swipe or Android's back. */
export function DiscardGuard({ hasChanges, children }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const shouldAsk = useRef(true);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (shouldAsk.current) setLeaving(action);
    else navigation.dispatch(action);
  });

  function leaveUnasked(): void {
    shouldAsk.current = false;
    goBack();
  }

  function discard(action: NavigationAction): void {
    setLeaving(undefined);
    navigation.dispatch(action);
  }

  return (
    <LeaveUnasked value={leaveUnasked}>
      {children}
      {leaving && (
        <ConfirmSheet
          title="Discard your changes?"
          text="What you entered here has not been saved."
          confirm={{ label: 'Discard', onPress: () => discard(leaving) }}
          cancelLabel="Keep editing"
          onClose={() => setLeaving(undefined)}
        />
      )}
    </LeaveUnasked>
  );
}
