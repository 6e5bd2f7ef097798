import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNudges } from '@/api/aiCoach';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';

export function AiCoachCard(): ReactNode {
  const hasUnread = useNudges().data?.nudges.some(({ readAt }) => !readAt);
  return (
    <Card isList>
      <ListRow
        icon="sparkles-outline"
        title="AI coach"
        detail="Ask about food, activity, sleep or your week"
        trailing={hasUnread ? <Tag label="New" tone="accent" /> : undefined}
        onPress={() => router.push('/ai-coach')}
      />
    </Card>
  );
}
