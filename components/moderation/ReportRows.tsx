import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useOpenCase, type Reportable } from '@/api/moderation';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';

/** Rows for a sheet's menu: anyone can report, and an admin can act without a report. */
export function ReportRows({
  target,
  onLeave,
}: {
  target: Reportable;
  onLeave: () => void;
}): ReactNode {
  const isAdmin = useMe().role === 'admin';
  const openCase = useOpenCase(target);

  function go(path: string): void {
    onLeave();
    router.push(path);
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        tone="warning"
        title={
          target.subject === 'row' ? 'Report this total or name' : `Report this ${target.subject}`
        }
        detail="They will not learn who reported it."
        onPress={() => go(`/reports/new?subject=${target.subject}&id=${target.id}`)}
      />
      {isAdmin && (
        <ListRow
          icon="shield-checkmark-outline"
          title="Review as moderator"
          onPress={() =>
            openCase.mutate(undefined, { onSuccess: ({ id }) => go(`/admin/cases/${id}`) })
          }
        />
      )}
      <ErrorNotice error={openCase.error} />
    </>
  );
}
