import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RangeTag } from '@/components/entries/RangeTag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MAX_LISTED_FLAGS, type CoachedMember } from '@/core/coaches/member';
import { describeReading } from '@/core/entries/describe';
import type { GlucoseUnit } from '@/core/glucose/units';
import { describeAge, plural } from '@/core/wording';

export function MemberRow({
  member,
  unit,
  now,
}: {
  member: CoachedMember;
  unit: GlucoseUnit;
  now: Date;
}): ReactNode {
  const { id, name, lastGlucose, lastGlucoseAt, openFlags, worstMgdl } = member;
  const latest =
    lastGlucose &&
    lastGlucoseAt &&
    `${describeReading(lastGlucose, unit)} · ${describeAge(lastGlucoseAt, now)}`;
  const flags = worstMgdl !== null && (
    <Column gap="xxs" style={{ alignItems: 'flex-end' }}>
      <RangeTag mgdl={worstMgdl} />
      <Text variant="small" tone="neutral">
        {openFlags < MAX_LISTED_FLAGS
          ? plural(openFlags, 'flag')
          : `${MAX_LISTED_FLAGS - 1}+ flags`}
      </Text>
    </Column>
  );
  return (
    <Card isList>
      <ListRow
        title={name}
        detail={latest ?? 'No glucose readings'}
        leading={<Avatar name={name} />}
        trailing={flags}
        onPress={() => router.push(`/members/${id}`)}
      />
    </Card>
  );
}
