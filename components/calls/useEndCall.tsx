import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { ConfirmSheet } from '@/components/ui/Sheet';

interface CallEnding {
  end: () => void;
  /** The sheet, while it asks. */
  question: ReactNode;
}

/** End leaves at once. Android's back and a swipe are easily done by accident, so they ask first. */
export function useEndCall(): CallEnding {
  const [step, setStep] = useState<'staying' | 'asking' | 'ending'>('staying');
  const end = (): void => setStep('ending');

  usePreventRemove(step !== 'ending', () => setStep('asking'));
  useEffect(() => {
    if (step === 'ending') goBack();
  }, [step]);

  const question = step === 'asking' && (
    <ConfirmSheet
      title="Leave this call?"
      text="You can rejoin for as long as it is open."
      confirm={{ label: 'Leave call', onPress: end }}
      cancelLabel="Stay"
      onClose={() => setStep('staying')}
    />
  );
  return { end, question };
}
