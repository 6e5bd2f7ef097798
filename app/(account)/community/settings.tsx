import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommunityProfile } from '@/api/community';
import { useContactEmail } from '@/api/operator';
import { BlockedMembers } from '@/components/community/BlockedMembers';
import { Terms } from '@/components/community/Terms';
import { useOpenLink } from '@/components/community/useOpenLink';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function CommunitySettingsRoute(): ReactNode {
  const open = useOpenLink();
  const contactEmail = useContactEmail();
  return (
    <Screen title="Community settings">
      <Loaded query={useCommunityProfile()}>
        {({ name, isAlias }) => (
          <>
            <Card isList>
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                detail={isAlias ? 'A generated name. Choose your own.' : 'Your community name'}
                onPress={() => router.push('/community/name/edit')}
              />
              {contactEmail !== undefined && (
                <ListRow
                  icon="mail-outline"
                  title="Contact the moderators"
                  detail={contactEmail}
                  onPress={() => open(`mailto:${contactEmail}`)}
                />
              )}
            </Card>
            <BlockedMembers />
          </>
        )}
      </Loaded>
      <Section title="Community terms">
        <Terms />
      </Section>
    </Screen>
  );
}
