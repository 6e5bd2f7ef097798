import type { ReactNode } from 'react';
import { View } from 'react-native';
import { lookOf } from '@/components/entries/looks';
import { RangeTag } from '@/components/entries/RangeTag';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Person } from '@/core/accounts/user';
import { describeEntry } from '@/core/entries/describe';
import type { ShownEntry } from '@/core/entries/outbox';
import { formatTime } from '@/core/wording';

interface EntryRowProps {
  entry: ShownEntry;
  person: Pick<Person, 'timezone' | 'glucoseUnit'>;
  onPress?: () => void;
  /** Under the row, across the whole card. */
  footer?: ReactNode;
}

export function EntryRow({ entry, person, onPress, footer }: EntryRowProps): ReactNode {
  const { headline, subject } = describeEntry(entry, person.glucoseUnit);
  const isDayTotal = entry.deviceRecordId?.startsWith('steps:');
  const when = isDayTotal ? 'All day' : formatTime(entry.takenAt, person.timezone);
  return (
    <Card isList>
      <ListRow
        {...lookOf(entry)}
        title={headline}
        detail={`${when} · ${subject}`}
        trailing={entry.type === 'glucose' && <RangeTag mgdl={entry.value.mgdl} />}
        stacks
        onPress={onPress}
      >
        {entry.note ? (
          <Text variant="small" numberOfLines={3}>
            {entry.note}
          </Text>
        ) : null}
        {entry.syncState === 'pending' && (
          <Row>
            <Tag label="Pending" icon="cloud-upload-outline" />
          </Row>
        )}
        {entry.syncState === 'failed' && (
          <>
            <Row>
              <Tag label="Failed" tone="danger" icon="alert-circle" />
            </Row>
            <Text variant="small" tone="danger">
              {entry.refusal}
            </Text>
          </>
        )}
      </ListRow>
      {footer ? <View style={{ paddingBottom: space.sm }}>{footer}</View> : null}
    </Card>
  );
}
