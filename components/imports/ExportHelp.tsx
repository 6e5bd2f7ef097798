import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function ExportHelp(): ReactNode {
  return (
    <>
      <Text tone="neutral">
        Download your readings as a CSV file, then choose it here. You see what it holds before
        anything is saved.
      </Text>
      <Card isList>
        <ListRow
          icon="download-outline"
          title="Dexcom Clarity"
          detail="Sign in on the Clarity website, select the export icon, and pick the dates."
        />
        <ListRow
          icon="download-outline"
          title="LibreView"
          detail="Sign in on the LibreView website, open Glucose History, and select Download glucose data."
        />
      </Card>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        text="Only times and glucose values are kept. Names and serial numbers in the file are not stored."
      />
    </>
  );
}
