import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNudges } from '@/api/aiCoach';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useLocalDay } from '@/context/clock';
import { titleOfNudge } from '@/core/aiCoach/nudge';
import { localDay } from '@/core/time';

/** The nudge of the day, and a summary on the day that it arrives. */
export function TodayNudge(): ReactNode {
  const { timezone } = useMe();
  const today = useLocalDay(timezone);
  return useNudges()
    .data?.nudges.filter(
      ({ date, createdAt }) => date === today || localDay(createdAt, timezone) === today,
    )
    .map((nudge) => (
      <Tappable key={nudge.id} onPress={() => router.push('/ai-coach')}>
        <Card>
          <Row>
            <Icon
              name={nudge.isFixed ? 'bulb-outline' : 'sparkles-outline'}
              tone="accent"
              size={sizes.smallIcon}
            />
            <Text variant="label" tone="accent" fills>
              {titleOfNudge(nudge) + (nudge.isFixed ? '' : ' · AI coach')}
            </Text>
            <Icon name="chevron-forward" size={sizes.smallIcon} />
          </Row>
          <Text>{nudge.text}</Text>
        </Card>
      </Tappable>
    ));
}
