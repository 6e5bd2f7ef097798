import type { ReactNode } from 'react';
import { LOOKS } from '@/components/entries/looks';
import type { TrendView } from '@/components/trends/ChartCard';
import { openTrend } from '@/components/trends/links';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { localDay } from '@/core/time';
import { lastDayOf } from '@/core/trends/indicators';

export function TrendLinks({
  view,
  lastReadingAt,
}: {
  view: TrendView;
  lastReadingAt?: string;
}): ReactNode {
  const { id: memberId, timezone } = view.person;
  const link = { memberId, day: lastDayOf(view.period, timezone) };
  return (
    <Card isList>
      {lastReadingAt !== undefined && (
        <>
          <ListRow
            {...LOOKS.glucose}
            title="Day by day"
            detail="With meals, activity and doses"
            onPress={() => openTrend('day', { memberId, day: localDay(lastReadingAt, timezone) })}
          />
          <ListRow
            {...LOOKS.meal}
            title="Meal response"
            detail="The gentlest and steepest meals"
            onPress={() => openTrend('meals', link)}
          />
        </>
      )}
      <ListRow
        icon="document-text-outline"
        tone="info"
        title="Report for the doctor"
        detail="A PDF to print or send"
        onPress={() => openTrend('report', link)}
      />
    </Card>
  );
}
