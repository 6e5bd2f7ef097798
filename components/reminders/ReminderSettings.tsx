import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMe, useUpdateProfile } from '@/api/me';
import { useRequestPush } from '@/api/reminders';
import { LOOKS } from '@/components/entries/looks';
import { ClockTimesField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useShowToast } from '@/context/toasts';
import { MAX_REMINDER_TIMES, profileSchema, type Profile } from '@/core/accounts/user';

const schema = profileSchema.pick({ reminderTimes: true });

export function ReminderSettings(): ReactNode {
  const { reminderTimes } = useMe();
  const update = useUpdateProfile();
  const requestPush = useRequestPush();
  const showToast = useShowToast();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reminderTimes } });

  async function save(changes: Pick<Profile, 'reminderTimes'>): Promise<void> {
    await update.mutateAsync(changes);
    if (changes.reminderTimes.length > 0) requestPush.mutate();
    goBack();
    showToast({ text: 'Reminders saved' });
  }

  return (
    <FormScreen title="Reminders" form={form} onSubmit={save}>
      <ReminderBanner />
      <Card>
        <ClockTimesField
          name="reminderTimes"
          label="Logging time"
          hint="A reminder to log, every day at each of these times."
          max={MAX_REMINDER_TIMES}
        />
      </Card>
      <Card isList>
        <ListRow
          {...LOOKS.medicine}
          title="Medicines"
          detail="Each dose has its own reminder, which never names the medicine."
          onPress={() => router.push('/medicines')}
        />
      </Card>
    </FormScreen>
  );
}
