import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { ACTION_LOOKS } from '@/components/moderation/looks';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import type { LogEntry } from '@/core/moderation/decision';
import { describeLogEntry } from '@/core/moderation/describe';
import { describeMoment } from '@/core/wording';

interface DecisionRowProps {
  entry: LogEntry;
  /** Whom and where it concerns, when the screen does not say. */
  about?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DecisionRow({ entry, about, ...row }: DecisionRowProps): ReactNode {
  const when = describeMoment(entry.decidedAt, useNow(), useMe().timezone);
  const reason = entry.formerName ? `Was “${entry.formerName}”. ${entry.reason}` : entry.reason;
  return (
    <ListRow
      {...row}
      {...ACTION_LOOKS[entry.action]}
      title={describeLogEntry(entry)}
      detail={about}
    >
      {reason !== '' && <Text variant="small">{reason}</Text>}
      <Text
        variant="small"
        tone="neutral"
      >{`${entry.adminName ?? 'A former admin'} · ${when}`}</Text>
      {entry.isReversed && (
        <Row>
          <Tag label="Reversed" tone="success" />
        </Row>
      )}
    </ListRow>
  );
}
