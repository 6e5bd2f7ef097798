import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Challenge } from '@/core/challenges/challenge';
import { describeCounting, formatAmount, formatDates } from '@/core/challenges/describe';

export function Rules({ challenge }: { challenge: Challenge }): ReactNode {
  const { kind, target, place } = challenge;
  const lateJoining = kind === 'steps' ? ' If you join late, the earlier days still count.' : '';
  return (
    <Section title="Rules">
      <Card isList>
        <ListRow
          icon="checkmark-done-outline"
          tone="neutral"
          title="What counts"
          detail={describeCounting(challenge)}
        />
        <ListRow
          icon="calendar-outline"
          tone="neutral"
          title={formatDates(challenge)}
          detail={`Days follow the time zone that you join in.${lateJoining}`}
        />
        {place && (
          <ListRow
            icon="location-outline"
            tone="neutral"
            title={place.name}
            detail={`For people within ${place.radiusKm} km.`}
          />
        )}
        <ListRow
          icon="ribbon-outline"
          tone="neutral"
          title="Badges"
          detail={`For the top three, and for everyone who reaches ${formatAmount(target, kind)}.`}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title="Privacy"
          detail="Members see only your community name and total. Moderators can also see your days."
        />
      </Card>
    </Section>
  );
}
