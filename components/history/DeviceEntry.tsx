import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { lookOf } from '@/components/entries/looks';
import { RangeTag } from '@/components/entries/RangeTag';
import { DeleteEntryButton } from '@/components/history/DeleteEntryButton';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useNow } from '@/context/clock';
import { FILE_RECORD_PREFIX } from '@/core/devices/imports';
import { describeEntry } from '@/core/entries/describe';
import type { Entry } from '@/core/entries/entry';
import { describeMoment } from '@/core/wording';

export function DeviceEntry({ entry }: { entry: Entry }): ReactNode {
  const { glucoseUnit, timezone } = useMe();
  const now = useNow();
  const { headline, subject } = describeEntry(entry, glucoseUnit);
  const isFromFile = entry.deviceRecordId?.startsWith(FILE_RECORD_PREFIX);
  return (
    <Screen title={subject} accessory={<DeleteEntryButton entry={entry} />}>
      <Card>
        <Column gap="sm" isCentered>
          <IconBadge name={lookOf(entry).icon} tone={lookOf(entry).tone} size={sizes.header} />
          <Text variant="figure" isCentered>
            {headline}
          </Text>
          {entry.type === 'glucose' && <RangeTag mgdl={entry.value.mgdl} />}
          <Text tone="neutral">{describeMoment(entry.takenAt, now, timezone)}</Text>
        </Column>
      </Card>

      <Notice
        tone="neutral"
        icon={isFromFile ? 'document-text-outline' : 'watch-outline'}
        title={isFromFile ? 'Imported from a sensor file' : 'Synced from a device'}
        text="It cannot be edited. If you delete it, no later sync or import brings it back."
      />
    </Screen>
  );
}
