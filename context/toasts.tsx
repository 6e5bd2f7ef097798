import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequired } from '@/context/required';

const VISIBLE_MS = 4000;

export interface Toast {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

const VisibleToast = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((next) => {
    setToast(next);
    if (next) AccessibilityInfo.announceForAccessibility(next.text);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={show}>
      <VisibleToast value={toast}>{children}</VisibleToast>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequired(ShowToastContext);
}

export function useVisibleToast(): Toast | null {
  return use(VisibleToast);
}
