import { useState, type ReactNode } from 'react';
import { useMarkFlagsSeen } from '@/api/coaches';
import { RangeTag } from '@/components/entries/RangeTag';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/context/clock';
import type { Flag, MemberDetail } from '@/core/coaches/member';
import { formatGlucose } from '@/core/glucose/units';
import { MINUTE_MS, msBetween } from '@/core/time';
import { describeMoment, formatDuration } from '@/core/wording';

const SHOWN_AT_FIRST = 4;

export function OpenFlags({ member }: { member: MemberDetail }): ReactNode {
  const now = useNow();
  const markSeen = useMarkFlagsSeen(member.id);
  const [showsAll, setShowsAll] = useState(false);
  const { flags, timezone, glucoseUnit } = member;
  if (flags.length === 0) return null;

  function describeWhen({ firstAt, lastAt }: Flag): string {
    const start = describeMoment(firstAt, now, timezone);
    return firstAt === lastAt
      ? start
      : `${start}, for ${formatDuration(msBetween(firstAt, lastAt) / MINUTE_MS)}`;
  }

  const shown = showsAll ? flags : flags.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title="Open flags"
      action={{ label: 'Mark all seen', onPress: () => markSeen.mutate(flags.map(({ id }) => id)) }}
    >
      <ErrorNotice error={markSeen.error} />
      <Card isList>
        {shown.map((flag) => {
          const reading = formatGlucose(flag.mgdl, glucoseUnit);
          const trailing = (
            <Row gap="xxs">
              <RangeTag mgdl={flag.mgdl} />
              <IconButton
                icon="checkmark-done"
                label={`Mark ${reading} seen`}
                onPress={() => markSeen.mutate([flag.id])}
              />
            </Row>
          );
          return (
            <ListRow
              key={flag.id}
              title={reading}
              detail={describeWhen(flag)}
              trailing={trailing}
            />
          );
        })}
        {shown.length < flags.length && (
          <Button
            label={`Show all ${flags.length}`}
            variant="plain"
            isSmall
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
