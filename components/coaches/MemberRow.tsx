import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RangeTag } from '@/components/entries/RangeTag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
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
    `Last ${describeReading(lastGlucose, unit)} · ${describeAge(lastGlucoseAt, now)}`;
  const flags = worstMgdl !== null && (
    <Row wraps style={{ paddingTop: space.xxs }}>
      <RangeTag mgdl={worstMgdl} />
      <Text variant="small" tone="neutral">
        {openFlags < MAX_LISTED_FLAGS
          ? plural(openFlags, 'flag')
          : `${MAX_LISTED_FLAGS - 1}+ flags`}
      </Text>
    </Row>
  );
  return (
    <Card isList>
      <ListRow
        title={name}
        detail={latest ?? 'No glucose readings'}
        leading={<Avatar name={name} />}

        onPress={() => router.push(`/members/${id}`)}
      >
        {flags}
      </ListRow>
    </Card>
  );
}
