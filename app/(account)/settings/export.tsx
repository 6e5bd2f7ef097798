import type { ReactNode } from 'react';
import { ExportCard } from '@/components/settings/ExportCard';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function ExportRoute(): ReactNode {
  return (
    <Screen title="Export my data">
      <OfflineNotice text="Reconnect to export." />
      <ExportCard
        format="csv"
        icon="grid-outline"
        title="Entries, for a spreadsheet"
        detail="One row for each reading, meal, activity, night and dose"
      />
      <ExportCard
        format="json"
        icon="archive-outline"
        title="Everything"
        detail="Your profile, entries, photos, chats, posts and purchases"
      />
      <Text variant="small" tone="neutral">
        These files are not encrypted. Share them only with people you trust.
      </Text>
    </Screen>
  );
}
