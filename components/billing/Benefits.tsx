import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FREE_MESSAGES_A_DAY } from '@/core/aiCoach/exchange';

export function Benefits(): ReactNode {
  return (
    <>
      <Card title="Premium adds" isList>
        <ListRow icon="map-outline" title="Every program" detail="And more than one at a time" />
        <ListRow
          icon="chatbubbles-outline"
          tone="blue"
          title="Chat with your coaches"
          detail="Doctors, nutritionists and trainers"
        />
        <ListRow
          icon="videocam-outline"
          tone="purple"
          title="Video consults"
          detail="30 minutes, at a time you pick"
        />
        <ListRow
          icon="sparkles-outline"
          tone="orange"
          title="More of the AI coach"
          detail="No daily limit on messages"
        />
      </Card>
      <Text variant="small" tone="neutral">
        Always free: logging, alerts, trends, the community, one free program and{' '}
        {FREE_MESSAGES_A_DAY} AI coach messages a day.
      </Text>
    </>
  );
}
