import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshReads } from '@/api/refresh';
import { useTheme } from '@/context/appearance';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const color = useTheme().tones.accent.strong;
  const queryClient = useQueryClient();
  const refresh = useMutation({ mutationFn: () => refreshReads(queryClient, []) });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={color}
      colors={[color]}
    />
  );
}
