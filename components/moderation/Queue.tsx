import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQueue } from '@/api/moderation';
import { Byline } from '@/components/circles/Byline';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useNow } from '@/context/clock';
import type { QueueFilter, QueueItem } from '@/core/moderation/case';
import { isUrgent, REASON_LABELS } from '@/core/moderation/report';
import { describeAge } from '@/core/wording';

const FILTERS: Record<QueueFilter, string> = {
  all: 'All',
  circles: 'Circles',
  leaderboards: 'Leaderboards',
};

function QueueCard({
  id,
  memberName,
  place,
  evidence,
  reasons,
  hasAppeal,
  waitingSince,
}: QueueItem): ReactNode {
  const age = describeAge(waitingSince, useNow());
  return (
    <Tappable onPress={() => router.push(`/admin/cases/${id}`)}>
      <Card>
        <Byline name={memberName} detail={`${place} · ${age}`}>
          <Icon name="chevron-forward" size={sizes.smallIcon} />
        </Byline>
        {evidence !== null && <Text numberOfLines={3}>{evidence}</Text>}
        <Row gap="xs" wraps>
          {hasAppeal && <Tag label="Appeal" tone="info" icon="hand-left" />}
          {[...new Set(reasons)].map((reason) => {
            const count = reasons.filter((other) => other === reason).length;
            const label = count > 1 ? `${REASON_LABELS[reason]} × ${count}` : REASON_LABELS[reason];
            return isUrgent(reason) ? (
              <Tag key={reason} label={label} tone="danger" icon="warning" />
            ) : (
              <Tag key={reason} label={label} />
            );
          })}
        </Row>
      </Card>
    </Tappable>
  );
}

export function Queue(): ReactNode {
  const [filter, setFilter] = useState<QueueFilter>('all');
  const queue = useQueue(filter);
  return (
    <PagedList
      pages={queue}
      items={queue.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(item) => <QueueCard {...item} />}
      header={<Segments options={FILTERS} value={filter} onChange={setFilter} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing is waiting',
        text: 'Reports, appeals and very large step days appear here.',
      }}
    />
  );
}
