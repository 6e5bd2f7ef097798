import type { ReactNode } from 'react';
import { PremiumTag } from '@/components/billing/PremiumTag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeConditions, GOAL_LABELS } from '@/core/accounts/user';
import type { MemberDetail } from '@/core/coaches/member';

export function MemberSummary({ member }: { member: MemberDetail }): ReactNode {
  const facts = [
    member.birthYear && `Born ${member.birthYear}`,
    ...member.goals.map((goal) => GOAL_LABELS[goal]),
  ];
  return (
    <Card isList>
      <ListRow
        title={describeConditions(member.conditions) || 'No condition'}
        detail={facts.filter(Boolean).join(' · ')}
        leading={<Avatar name={member.name} />}
        trailing={<PremiumTag isPremium={member.plan === 'premium'} />}
      />
    </Card>
  );
}
