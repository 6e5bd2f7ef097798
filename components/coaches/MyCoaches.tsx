import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConversations } from '@/api/chat';
import { useMyCoaches } from '@/api/coaches';
import { useMe } from '@/api/me';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import type { Conversation } from '@/core/chat/message';
import { titleOf } from '@/core/coaches/coach';

function NoCoachRow(): ReactNode {
  if (useMe().sharesLogs) {
    return (
      <ListRow
        icon="hourglass-outline"
        tone="neutral"
        title="Waiting for a coach"
        detail="You will see it on the Today tab once you have one."
      />
    );
  }
  return (
    <ListRow
      icon="person-add-outline"
      title="Get a coach"
      detail="Share your logs, and a doctor or nutritionist is assigned to you."
      onPress={() => router.push('/settings/privacy')}
    />
  );
}

/** Also lists a former coach, whose messages can still be read. */
export function MyCoaches(): ReactNode {
  const me = useMe();
  const coaches = useMyCoaches().data?.coaches;
  // A coach has the chats with their members in coach mode. A former coach has only this list.
  const isListed = ({ memberId }: Conversation): boolean =>
    memberId === me.id || me.role === 'member';

  function describe(coachId: string): string {
    const coach = coaches?.find(({ id }) => id === coachId);
    if (coach) return titleOf(coach);
    return coaches ? 'No longer assigned' : 'Coach';
  }

  return (
    <Section title="Your coaches">
      <Loaded query={useConversations()}>
        {(conversations) => (
          <Card isList>
            {(coaches ?? conversations.filter(isListed)).length === 0 && <NoCoachRow />}
            {conversations.filter(isListed).map((each) => (
              <ConversationRow key={each.id} conversation={each} about={describe(each.otherId)} />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
