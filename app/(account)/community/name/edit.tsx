import type { ReactNode } from 'react';
import { useChooseName, useCommunityProfile } from '@/api/community';
import { TextTask } from '@/components/community/TextTask';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { communityNameSchema } from '@/core/community/profile';

export default function EditNameRoute(): ReactNode {
  const choose = useChooseName();
  return (
    <LoadedScreen title="Community name" query={useCommunityProfile()}>
      {({ name }) => (
        <TextTask
          title="Community name"
          field={{ label: 'Name', multiline: false, autoCorrect: false, selectTextOnFocus: true }}
          schema={communityNameSchema}
          startsAs={name}
          submitLabel="Save"
          doneText="Name saved"
          onSubmit={choose.mutateAsync}
        >
          <Text tone="neutral">
            Members see this on leaderboards and on all your posts, old ones too. To stay private,
            leave your real name out of it.
          </Text>
        </TextTask>
      )}
    </LoadedScreen>
  );
}
