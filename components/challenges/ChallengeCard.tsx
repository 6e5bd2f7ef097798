import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KIND_LOOKS } from '@/components/challenges/looks';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Ring } from '@/components/ui/Ring';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Challenge } from '@/core/challenges/challenge';
import { describePhase, describeProgress, describeStanding } from '@/core/challenges/describe';

export function ChallengeTags({ challenge }: { challenge: Challenge }): ReactNode {
  const { me, kind, phase } = challenge;
  const isRanked = Boolean(me?.rank) && phase !== 'upcoming';
  return (
    <Row gap="xs" wraps>
      <Tag
        label={describeStanding(challenge)}
        icon={isRanked ? 'podium' : 'people'}
        tone={isRanked ? KIND_LOOKS[kind].tone : 'neutral'}
      />
      <Tag
        label={describePhase(challenge)}
        tone={phase === 'provisional' ? 'warning' : 'neutral'}
      />
    </Row>
  );
}

export function ChallengeCard({
  challenge,
  isNear,
}: {
  challenge: Challenge;
  isNear?: boolean;
}): ReactNode {
  const { id, title, kind, target, place, me } = challenge;
  const { icon, tone } = KIND_LOOKS[kind];
  return (
    <Tappable onPress={() => router.push(`/challenges/${id}`)}>
      <Card>
        <Row gap="md">
          {me ? (
            <Ring progress={me.total / target} tone={tone} size={sizes.header}>
              <Icon name={icon} tone={tone} />
            </Ring>
          ) : (
            <IconBadge name={icon} tone={tone} size={sizes.header} />
          )}
          <Column gap="sm" fills>
            <Column gap="xxs">
              <Text variant="strong">{title}</Text>
              <Text variant="small" tone="neutral">
                {describeProgress(challenge)}
              </Text>
              {place && (
                <Row gap="xxs">
                  <Icon name="location" tone="info" size={sizes.smallIcon} />
                  <Text variant="label" tone="info" fills>
                    {isNear ? `${place.name} · Near you` : place.name}
                  </Text>
                </Row>
              )}
            </Column>
            <ChallengeTags challenge={challenge} />
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}
