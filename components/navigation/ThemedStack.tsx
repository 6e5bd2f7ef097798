import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/context/appearance';

/** Screens draw their own headers. Tasks rise from the bottom, and pages slide in from the side. */
export function ThemedStack({ isTask }: { isTask?: (route: string) => boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
        animation: isTask?.(route.name) ? 'slide_from_bottom' : 'default',
        animationDuration: 250,
      })}
    />
  );
}
