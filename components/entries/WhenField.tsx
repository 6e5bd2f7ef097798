import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useMe } from '@/api/me';
import { InstantField } from '@/components/forms/fields';
import { useNow } from '@/context/clock';

/**
 * A new entry's time follows the clock until the member picks one. Otherwise a low typed into a
 * form that was left open would pass for an earlier one, and get no advice to treat it.
 */
export function WhenField({ isNew }: { isNew: boolean }): ReactNode {
  const { timezone } = useMe();
  const { getFieldState, resetField } = useFormContext<{ takenAt: string }>();
  const now = useNow().toISOString();

  useEffect(() => {
    if (isNew && !getFieldState('takenAt').isDirty) resetField('takenAt', { defaultValue: now });
  }, [isNew, now, getFieldState, resetField]);

  return <InstantField name="takenAt" label="When" zone={timezone} />;
}
