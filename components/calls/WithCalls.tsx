import type { ReactNode } from 'react';
import { useAreCallsAvailable } from '@/api/calls';
import { Notice } from '@/components/ui/Notice';
import { CALLS_UNAVAILABLE } from '@/core/calls/room';

/** Hides the ways into a call on a server that cannot carry one, and says why. */
export function WithCalls({ children }: { children: ReactNode }): ReactNode {
  if (useAreCallsAvailable()) return children;
  return <Notice tone="neutral" icon="videocam-off-outline" text={CALLS_UNAVAILABLE} />;
}
