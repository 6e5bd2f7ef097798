import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField, MultiChoiceField, TextField } from '@/components/forms/fields';
import { Row } from '@/components/ui/layout';
import {
  CONDITION_LABELS,
  GOAL_LABELS,
  profileSchema,
  SEX_LABELS,
  type User,
} from '@/core/accounts/user';
import { typedCount, typedDecimal } from '@/core/numbers';

const { birthYear, heightCm, weightKg } = profileSchema.shape;

const profileFormSchema = profileSchema
  .pick({
    name: true,
    sex: true,
    conditions: true,
    goals: true,
    glucoseUnit: true,
    reminderTimes: true,
  })
  .extend({
    birthYear: typedCount.pipe(birthYear),
    heightCm: typedDecimal.pipe(heightCm),
    weightKg: typedDecimal.pipe(weightKg),
  });

export type TypedProfile = z.input<typeof profileFormSchema>;
type ValidProfile = z.output<typeof profileFormSchema>;

export function useProfileForm(me: User): UseFormReturn<TypedProfile, unknown, ValidProfile> {
  return useForm<TypedProfile, unknown, ValidProfile>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      name: me.name,
      birthYear: String(me.birthYear ?? ''),
      sex: me.sex ?? undefined,
      heightCm: String(me.heightCm ?? ''),
      weightKg: String(me.weightKg ?? ''),
      conditions: me.conditions,
      goals: me.goals,
      glucoseUnit: me.glucoseUnit,
      reminderTimes: me.reminderTimes,
    },
  });
}

export function AboutFields(): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <TextField name="birthYear" label="Birth year" inputMode="numeric" />
      <ChoiceField name="sex" label="Sex" options={SEX_LABELS} />
      <Row gap="md" isTopAligned>
        <TextField name="heightCm" label="Height" unit="cm" inputMode="decimal" fills />
        <TextField name="weightKg" label="Weight" unit="kg" inputMode="decimal" fills />
      </Row>
    </>
  );
}

export function HealthFields(): ReactNode {
  return (
    <>
      <MultiChoiceField
        name="conditions"
        label="Conditions"
        options={CONDITION_LABELS}
        exclusive="none"
      />
      <MultiChoiceField name="goals" label="Goals" options={GOAL_LABELS} />
    </>
  );
}
