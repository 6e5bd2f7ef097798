import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MemberSummary } from '@/components/coaches/MemberSummary';
import { OpenFlags } from '@/components/coaches/OpenFlags';
import { WithMember } from '@/components/coaches/WithPerson';
import { InviteSheet } from '@/components/programs/InviteSheet';
import { Trends } from '@/components/trends/Trends';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';

export default function MemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <WithMember id={id}>
      {(member) => (
        <Screen
          title={member.name}
          footer={
            <Button
              label={member.plan === 'premium' ? 'Message' : 'Open chat (read-only)'}
              variant={member.plan === 'premium' ? 'filled' : 'soft'}
              icon="chatbubble-outline"
              onPress={() => router.push(`/chat/${id}`)}
            />
          }
        >
          <MemberSummary member={member} />
          <Row>
            <Button
              label="History"
              icon="list-outline"
              variant="soft"
              isSmall
              fills
              onPress={() => router.push(`/members/${id}/history`)}
            />
            <Button
              label="Programs"
              icon="map-outline"
              variant="soft"
              isSmall
              fills
              onPress={() => setIsInviting(true)}
            />
          </Row>
          <OpenFlags member={member} />
          <Trends person={member} />
          {isInviting && <InviteSheet member={member} onClose={() => setIsInviting(false)} />}
        </Screen>
      )}
    </WithMember>
  );
}
