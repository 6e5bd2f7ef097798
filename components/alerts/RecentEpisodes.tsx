import { useState, type ReactNode } from 'react';
import { useRecentEpisodes } from '@/api/devices';
import { useMe } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/context/clock';
import { describeReading } from '@/core/entries/describe';
import type { Episode } from '@/core/glucose/episodes';
import type { GlucoseUnit } from '@/core/glucose/units';
import { DAY_MS, msBetween } from '@/core/time';
import { describeMoment, formatTime } from '@/core/wording';

const SHOWN_AT_FIRST = 3;

const SIDES = {
  low: { icon: 'arrow-down', tone: 'danger' },
  high: { icon: 'arrow-up', tone: 'orange' },
} as const;

function titleOf({ side, worst }: Episode, unit: GlucoseUnit): string {
  const reading = describeReading(worst, unit);
  if (worst.beyondSensor) return `${reading}, beyond the sensor’s range`;
  return `${side === 'low' ? 'Low' : 'High'} of ${reading}`;
}

/** What has passed is told with its time, and with no advice to treat it. */
export function RecentEpisodes(): ReactNode {
  const { glucoseUnit, timezone } = useMe();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const episodes = (useRecentEpisodes().data?.episodes ?? []).filter(
    ({ lastAt }) => msBetween(lastAt, now) <= DAY_MS,
  );
  if (episodes.length === 0) return null;

  function timeOf({ firstAt, lastAt }: Episode): string {
    const start = describeMoment(firstAt, now, timezone);
    return firstAt === lastAt ? start : `${start} to ${formatTime(lastAt, timezone)}`;
  }

  const shown = showsAll ? episodes : episodes.slice(0, SHOWN_AT_FIRST);
  return (
    <Card isList title="Lows and highs in the last 24 hours">
      {shown.map((episode) => (
        <ListRow
          key={episode.side + episode.firstAt}
          {...SIDES[episode.side]}
          title={titleOf(episode, glucoseUnit)}
          detail={timeOf(episode)}
        />
      ))}
      {shown.length < episodes.length && (
        <Button
          label={`Show all ${episodes.length}`}
          variant="plain"
          isSmall
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
