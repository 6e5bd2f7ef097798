import type { ReactNode } from 'react';
import { isFinal } from '@/api/http';
import { Loaded, type LoadedProps } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

/** For a screen whose frame depends on what it loads. Until then it has a plain one, with a way back. */
export function LoadedScreen<Data>({
  title,
  query,
  children,
}: LoadedProps<Data> & { title: string }): ReactNode {
  if (query.data !== undefined && !isFinal(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
