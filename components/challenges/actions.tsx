import { notificationAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useCheckIn, useJoinChallenge, useLeaveChallenge, useProgress } from '@/api/challenges';
import { JoinButton } from '@/components/community/JoinButton';
import { AskFirst } from '@/components/ui/AskFirst';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Challenge } from '@/core/challenges/challenge';

interface ActionProps {
  challenge: Challenge;
}

export function JoinChallenge({ challenge }: ActionProps): ReactNode {
  return <JoinButton label="Join challenge" join={useJoinChallenge(challenge.id)} />;
}

export function CheckIn({ challenge }: ActionProps): ReactNode {
  const checkIn = useCheckIn(challenge.id);
  const days = useProgress(challenge.id).data?.days ?? [];
  const isDone = days.some(({ day, amount }) => day === challenge.today && amount > 0);
  return (
    <>
      <ErrorNotice error={checkIn.error} />
      {isDone ? (
        <Row>
          <Icon name="checkmark-circle" tone="success" />
          <Text variant="strong" fills>
            Checked in today
          </Text>
          <Button
            label="Undo"
            variant="soft"
            tone="neutral"
            isBusy={checkIn.isPending}
            onPress={() => checkIn.mutate(false)}
          />
        </Row>
      ) : (
        <Button
          label="Check in for today"
          icon="checkmark"
          isBusy={checkIn.isPending}
          onPress={() => checkIn.mutate(true, { onSuccess: () => void notificationAsync() })}
        />
      )}
    </>
  );
}

export function LeaveChallenge({ challenge }: ActionProps): ReactNode {
  return (
    <AskFirst
      title="Leave this challenge?"
      text="You come off the board. If you rejoin before it ends, your total comes back."
      confirmLabel="Leave"
      write={useLeaveChallenge(challenge.id)}
    >
      {(ask) => <Button label="Leave challenge" variant="plain" tone="danger" onPress={ask} />}
    </AskFirst>
  );
}
