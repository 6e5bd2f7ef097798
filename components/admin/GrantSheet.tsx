import { useState, type ReactNode } from 'react';
import { useGrantPremium } from '@/api/billing';
import { useMe } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Picker } from '@/components/ui/pickers';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalDay } from '@/context/clock';
import { useShowToast } from '@/context/toasts';
import type { ListedPerson } from '@/core/accounts/directory';
import { shiftDay } from '@/core/time';
import { formatDay } from '@/core/wording';

const USUAL_GRANT_DAYS = 90;

export function GrantSheet({
  person,
  onClose,
}: {
  person: ListedPerson;
  onClose: () => void;
}): ReactNode {
  const today = useLocalDay(useMe().timezone);
  const [lastDay, setLastDay] = useState(shiftDay(today, USUAL_GRANT_DAYS));
  const grant = useGrantPremium(person.id);
  const showToast = useShowToast();

  function grantThrough(day: string | null): void {
    grant.mutate(day, {
      onSuccess: () => {
        onClose();
        showToast({
          text: day ? `Premium granted through ${formatDay(day, 'MMM d, yyyy')}` : 'Grant ended',
        });
      },
    });
  }

  return (
    <Sheet title={person.name} onClose={onClose}>
      <Field
        label="Last day of Premium"
        hint="This replaces any earlier grant. A store subscription is not affected."
      >
        <Row>
          <Picker mode="date" label="Last day of Premium" value={lastDay} onChange={setLastDay} />
        </Row>
      </Field>
      <ErrorNotice error={grant.error} />
      <Button
        label="Grant Premium"
        isBusy={grant.isPending}
        onPress={() => grantThrough(lastDay)}
      />
      {person.plan === 'premium' && (
        <Button
          label="End the grant now"
          variant="plain"
          tone="danger"
          onPress={() => grantThrough(null)}
        />
      )}
    </Sheet>
  );
}
