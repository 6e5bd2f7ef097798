import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** On a small phone, the keyboard leaves room for the messages and the composer alone. */
export function UnlessTyping({ children }: { children: ReactNode }): ReactNode {
  return useKeyboardState(({ isVisible }) => isVisible) ? null : children;
}
