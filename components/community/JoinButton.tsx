import type { ReactNode } from 'react';
import { useCommunityProfile } from '@/api/community';
import type { Write } from '@/api/requests';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function JoinButton({ label, join }: { label: string; join: Write }): ReactNode {
  const profile = useCommunityProfile().data;
  return (
    <>
      <ErrorNotice error={join.error} />
      <Button label={label} isBusy={join.isPending} onPress={join.mutate} />
      {profile && (
        <Text
          variant="small"
          tone="neutral"
          isCentered
        >{`You will appear as ${profile.name}`}</Text>
      )}
    </>
  );
}
