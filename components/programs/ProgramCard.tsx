import type { ReactNode } from 'react';
import { PremiumTag } from '@/components/billing/PremiumTag';
import { LOOKS, type Look } from '@/components/entries/looks';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/theme';
import type { Goal } from '@/core/accounts/user';
import type { Program } from '@/core/programs/program';
import { plural } from '@/core/wording';

const GOAL_LOOKS: Record<Goal, Look> = {
  bloodSugar: LOOKS.glucose,
  weightLoss: LOOKS.weight,
  generalHealth: LOOKS.activity,
  hormonalBalance: { icon: 'flower-outline', tone: 'purple' },
};
const PLAIN_LOOK: Look = { icon: 'map-outline', tone: 'orange' };

export function ProgramCard({
  program,
  onPress,
}: {
  program: Omit<Program, 'tasks'>;
  onPress?: () => void;
}): ReactNode {
  const [goal] = program.goals;
  return (
    <Card isList>
      <ListRow
        {...(goal ? GOAL_LOOKS[goal] : PLAIN_LOOK)}
        title={program.title}
        detail={program.summary}
        onPress={onPress}
      >
        <Row wraps style={{ paddingTop: space.xs }}>
          <Tag label={plural(program.weeks, 'week')} icon="calendar-outline" />
          <PremiumTag isPremium={program.premium} />
        </Row>
      </ListRow>
    </Card>
  );
}
