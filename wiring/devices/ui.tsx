import type { ReactNode } from 'react';

/** Wraps every signed-in screen: providers, and work that runs in the background. */
export function AccountWrapper({ children }: { children: ReactNode }): ReactNode {
  return children;
}
/** On Today, above the figures. */
export function TodayTop(): ReactNode {
  return null;
}
/** On Today, below the figures. */
export function TodayCards(): ReactNode {
  return null;
}
/** On Profile, under the name. */
export function ProfileCards(): ReactNode {
  return null;
}
/** Rows of Profile's list. */
export function ProfileRows(): ReactNode {
  return null;
}
/** Rows of the Admin panel's list. */
export function AdminRows(): ReactNode {
  return null;
}
/** One skippable permission step of onboarding, built on components/onboarding/PermissionStep. */
export const onboardingSteps: ((props: { onDone: () => void }) => ReactNode)[] = [];
