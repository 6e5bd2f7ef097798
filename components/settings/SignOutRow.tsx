import { useState, type ReactNode } from 'react';
import { useAccount } from '@/api/account';
import { useSignOut } from '@/api/me';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { plural } from '@/core/wording';

function warningFor(unsent: number): string {
  if (unsent === 0) {
    return 'Your health data and reminders are cleared from this phone. They stay in your account.';
  }
  return `${plural(unsent, 'item is', 'items are')} not sent yet. What is unsent waits on this phone until you sign in here again, and is lost if the app is removed first.`;
}

export function SignOutRow(): ReactNode {
  const { storage } = useAccount();
  const signOut = useSignOut();
  const [unsent, setUnsent] = useState<number>();
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        onPress={() => storage.countUnsent().then(setUnsent)}
      />
      {unsent !== undefined && (
        <ConfirmSheet
          title="Sign out?"
          text={warningFor(unsent)}
          confirm={{ label: 'Sign out now', onPress: signOut.mutate }}
          isBusy={signOut.isPending}
          onClose={() => setUnsent(undefined)}
        />
      )}
    </>
  );
}
