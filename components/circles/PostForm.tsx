import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useAcceptTerms, useCommunityProfile } from '@/api/community';
import { refusalOf } from '@/api/http';
import type { Write } from '@/api/requests';
import { Terms } from '@/components/community/Terms';
import { TextTask } from '@/components/community/TextTask';
import { Button } from '@/components/ui/Button';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { newPostSchema, type NewPost } from '@/core/circles/post';

function AcceptTerms(): ReactNode {
  const accept = useAcceptTerms();
  const footer = (
    <>
      <ErrorNotice error={accept.error} />
      <Button label="I agree" isBusy={accept.isPending} onPress={accept.mutate} />
    </>
  );
  return (
    <Screen title="Community terms" leave="close" footer={footer}>
      <Text tone="neutral">
        People share hard things here. Before your first post, please agree to keep it safe for
        them.
      </Text>
      <Terms />
    </Screen>
  );
}

interface PostFormProps {
  subject: 'post' | 'comment';
  add: Write<NewPost>;
  /** What is being answered. */
  children?: ReactNode;
}

export function PostForm({ subject, add, children }: PostFormProps): ReactNode {
  const profile = useCommunityProfile();
  // Every try carries the same id, so one whose answer was lost is not posted twice.
  const [id, setId] = useState(() => randomUUID());

  async function send(text: string): Promise<void> {
    try {
      await add.mutateAsync({ id, text });
    } catch (error) {
      if (refusalOf(error)?.code === 'already_posted') setId(randomUUID());
      throw error;
    }
  }

  if (profile.data?.hasAcceptedTerms === false) return <AcceptTerms />;
  return (
    <LoadedScreen title={`New ${subject}`} query={profile}>
      {({ name }) => (
        <TextTask
          title={`New ${subject}`}
          field={{ label: `Your ${subject}`, hint: `The circle will see this from ${name}.` }}
          schema={newPostSchema.shape.text}
          submitLabel="Post"
          doneText="Posted"
          onSubmit={send}
        >
          {children}
        </TextTask>
      )}
    </LoadedScreen>
  );
}
