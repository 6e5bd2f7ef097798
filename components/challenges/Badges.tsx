import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBadges } from '@/api/challenges';
import { AWARD_LOOKS } from '@/components/challenges/looks';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';

export function Badges(): ReactNode {
  const badges = useBadges().data?.badges ?? [];
  if (badges.length === 0) return null;
  return (
    <Card title="Badges">
      <Row wraps isTopAligned>
        {badges.map(({ challengeId, title, award }) => {
          const { icon, tone, label } = AWARD_LOOKS[award];
          return (
            <Tappable
              key={challengeId}
              aria-label={`${label}, ${title}`}
              onPress={() => router.push(`/challenges/${challengeId}`)}
              style={styles.badge}
            >
              <IconBadge name={icon} tone={tone} size={sizes.header} />
              <Text variant="label" tone={tone} isCentered>
                {label}
              </Text>
              <Text variant="small" tone="neutral" isCentered numberOfLines={2}>
                {title}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { width: '31%', alignItems: 'center', gap: space.xxs } });
