import type { ReactNode } from 'react';
import { ChallengeTags } from '@/components/challenges/ChallengeCard';
import { KIND_LOOKS } from '@/components/challenges/looks';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import type { Challenge } from '@/core/challenges/challenge';
import { formatAmount } from '@/core/challenges/describe';
import { daysBetween } from '@/core/time';
import { formatCount, plural } from '@/core/wording';

function TargetRing({ challenge, total }: { challenge: Challenge; total: number }): ReactNode {
  const { tone } = KIND_LOOKS[challenge.kind];
  const progress = total / challenge.target;
  return (
    <Ring progress={progress} tone={tone} size={sizes.ring + space.md}>
      {progress >= 1 ? (
        <Icon name="checkmark" tone={tone} size={sizes.badge} />
      ) : (
        <Text
          variant="subheading"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >{`${Math.floor((100 * total) / challenge.target)}%`}</Text>
      )}
    </Ring>
  );
}

/** The top of a challenge: my way toward its target, or before I join, the target itself. */
export function Summary({ challenge }: { challenge: Challenge }): ReactNode {
  const { me, kind, target, description, start, end } = challenge;
  const { icon, tone } = KIND_LOOKS[kind];
  const goal = formatAmount(target, kind);
  return (
    <Card gap="md">
      <Row gap="md">
        {me ? (
          <TargetRing challenge={challenge} total={me.total} />
        ) : (
          <IconBadge name={icon} tone={tone} size={sizes.emblem} />
        )}
        <Column gap="sm" fills>
          <Column gap="xxs">
            <Text variant={me ? 'title' : 'heading'}>{me ? formatCount(me.total) : goal}</Text>
            <Text variant="small" tone="neutral">
              {me ? `of ${goal}` : `in ${plural(daysBetween(start, end) + 1, 'day')}`}
            </Text>
          </Column>
          <ChallengeTags challenge={challenge} />
        </Column>
      </Row>
      {description !== '' && <Text tone="neutral">{description}</Text>}
    </Card>
  );
}
