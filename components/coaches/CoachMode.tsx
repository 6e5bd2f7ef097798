import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUnreadCount } from '@/api/chat';
import { useCoachedMembers } from '@/api/coaches';
import { useMe } from '@/api/me';
import { CoachChats } from '@/components/chat/CoachChats';
import { MemberRow } from '@/components/coaches/MemberRow';
import { CoachCalendar } from '@/components/consults/CoachCalendar';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Input } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { matchesName } from '@/core/coaches/nameSearch';

type CoachView = 'members' | 'chats' | 'calendar';

const SEARCH_FROM_MEMBERS = 10;

export function CoachMode(): ReactNode {
  const { glucoseUnit } = useMe();
  const now = useNow();
  const [view, setView] = useState<CoachView>('members');
  const [search, setSearch] = useState('');
  const coached = useCoachedMembers();
  const unread = useUnreadCount();
  const views = {
    members: 'Members',
    chats: unread > 0 ? `Chats (${unread})` : 'Chats',
    calendar: 'Calendar',
  };
  const rows = coached.data?.members
    .filter(({ name }) => matchesName(name, search))
    .map((member) => <MemberRow key={member.id} member={member} unit={glucoseUnit} now={now} />);

  const myCare = (
    <Button label="My care" variant="soft" isSmall onPress={() => router.push('/my-care')} />
  );

  return (
    <TabScreen title="Coach mode" accessory={myCare} rows={view === 'members' ? rows : []}>
      <Segments options={views} value={view} onChange={setView} />
      {view === 'chats' && <CoachChats />}
      {view === 'calendar' && <CoachCalendar />}
      {view === 'members' && (
        <Loaded query={coached}>
          {({ members }) =>
            members.length === 0 ? (
              <EmptyState
                icon="people-outline"
                title="No members yet"
                text="Members appear here once they are assigned to you and share their logs."
              />
            ) : (
              <>
                <OfflineNotice text="New flags will not show until you reconnect." />
                {(members.length >= SEARCH_FROM_MEMBERS || search !== '') && (
                  <Input
                    label="Find a member"
                    value={search}
                    onChangeText={setSearch}
                    inputMode="search"
                    autoCorrect={false}
                  />
                )}
                <Text variant="small" tone="neutral">
                  {rows?.length === 0
                    ? 'None of your members has that name.'
                    : 'Most urgent first. New flags and messages show only while Evenkeel is open.'}
                </Text>
              </>
            )
          }
        </Loaded>
      )}
    </TabScreen>
  );
}
