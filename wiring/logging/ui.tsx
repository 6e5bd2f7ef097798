import type { ReactNode } from 'react';
import { useCaptureSender } from '@/api/drafts';
import { useKeepFoodLists } from '@/api/foods';
import { usePhotoSender } from '@/api/photos';
import { WaitingCaptures } from '@/components/drafts/WaitingCaptures';
import { DosesToday } from '@/components/medicines/DosesToday';
import { LoggingNotice } from '@/components/reminders/LoggingNotice';
import { ReminderKeeper } from '@/components/reminders/ReminderKeeper';
import { ReminderStep } from '@/components/reminders/ReminderStep';
import { ListRow } from '@/components/ui/ListRow';
import { router } from 'expo-router';

/** Wraps every signed-in screen: providers, and work that runs in the background. */
export function AccountWrapper({ children }: { children: ReactNode }): ReactNode {
  usePhotoSender();
  useCaptureSender();
  useKeepFoodLists();
  return (
    <>
      <ReminderKeeper />
      {children}
    </>
  );
}
/** On Today, above the figures. */
export function TodayTop(): ReactNode {
  return (
    <>
      <LoggingNotice />
      <WaitingCaptures />
    </>
  );
}
/** On Today, below the figures. */
export function TodayCards(): ReactNode {
  return <DosesToday />;
}
/** On Profile, under the name. */
export function ProfileCards(): ReactNode {
  return null;
}
/** Rows of Profile's list. */
export function ProfileRows(): ReactNode {
  return (
    <>
      <ListRow icon="medkit-outline" title="Medicines" onPress={() => router.push('/medicines')} />
      <ListRow
        icon="restaurant-outline"
        title="My foods and meals"
        onPress={() => router.push('/foods')}
      />
      <ListRow
        icon="notifications-outline"
        title="Reminders"
        onPress={() => router.push('/reminders')}
      />
    </>
  );
}
/** Rows of the Admin panel's list. */
export function AdminRows(): ReactNode {
  return null;
}
/** At the top of Profile's settings and of the Reminders screen. */
export { ReminderBanner } from '@/components/reminders/ReminderBanner';
/** One skippable permission step of onboarding, built on components/onboarding/PermissionStep. */
export const onboardingSteps: ((props: { onDone: () => void }) => ReactNode)[] = [ReminderStep];
