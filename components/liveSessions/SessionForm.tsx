import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useScheduleSession } from '@/api/liveSessions';
import { useMe } from '@/api/me';
import { ChoiceField, InstantField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { useLocalDay } from '@/context/clock';
import { useShowToast } from '@/context/toasts';
import { DEFAULT_MINUTES, DEFAULT_SEATS, sessionPlanSchema } from '@/core/liveSessions/session';
import { atLocalTime, shiftDay } from '@/core/time';
import { formatDuration } from '@/core/wording';

const LENGTHS = Object.fromEntries(
  [15, 30, 45, 60].map((minutes) => [minutes, formatDuration(minutes)]),
);
const SEATS = Object.fromEntries([2, 4, 6, 8, 10].map((seats) => [seats, String(seats)]));

const chosenNumber = z.string().transform(Number);
const formSchema = sessionPlanSchema.extend({ minutes: chosenNumber, seats: chosenNumber });

export function SessionForm(): ReactNode {
  const { timezone } = useMe();
  const tomorrow = shiftDay(useLocalDay(timezone), 1);
  const schedule = useScheduleSession();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: '',
      start: atLocalTime(tomorrow, '18:00', timezone),
      minutes: String(DEFAULT_MINUTES),
      seats: String(DEFAULT_SEATS),
    },
  });
  return (
    <FormScreen
      title="New live session"
      submitLabel="Schedule"
      form={form}
      onSubmit={async (plan) => {
        await schedule.mutateAsync(plan);
        goBack();
        showToast({ text: 'Session scheduled' });
      }}
    >
      <TextField name="title" label="Title" hint="Every member can see this in Community." />
      <InstantField name="start" label="Start" zone={timezone} />
      <ChoiceField name="minutes" label="Length" options={LENGTHS} />
      <ChoiceField
        name="seats"
        label="Seats"
        options={SEATS}
        hint="Your phone sends video to each viewer, so more seats need faster Wi-Fi."
      />
    </FormScreen>
  );
}
