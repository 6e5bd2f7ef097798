import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { AWARD_LOOKS } from '@/components/challenges/looks';
import { Notice } from '@/components/ui/Notice';
import { awardFor } from '@/core/challenges/badges';
import type { Challenge } from '@/core/challenges/challenge';
import { finalAt } from '@/core/challenges/schedule';
import { formatDeadline } from '@/core/community/deadline';

export function ResultNotice({ challenge }: { challenge: Challenge }): ReactNode {
  const { timezone } = useMe();
  const { phase, me, target } = challenge;
  if (phase === 'provisional') {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title="Results are provisional"
        text={`Everyone has 48 hours after their last day for late syncs. The board is final on ${formatDeadline(finalAt(challenge), timezone)}.`}
      />
    );
  }

  const award = phase === 'final' && me && awardFor(me, target);
  if (!award) return null;
  const { icon, tone, label } = AWARD_LOOKS[award];
  return (
    <Notice tone={tone} icon={icon} title={label} text="Well done. The badge is on your profile." />
  );
}
