import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithMember } from '@/components/coaches/WithPerson';
import { History } from '@/components/history/History';
import { Screen } from '@/components/ui/Screen';

export default function MemberHistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithMember id={id}>
      {(member) => (
        <Screen title="History" subtitle={member.name} scrolls={false}>
          <History person={member} />
        </Screen>
      )}
    </WithMember>
  );
}
