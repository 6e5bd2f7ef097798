import type { ReactNode } from 'react';
import { CheckIn, JoinChallenge, LeaveChallenge } from '@/components/challenges/actions';
import { Board } from '@/components/challenges/Board';
import { MyDays } from '@/components/challenges/MyDays';
import { ResultNotice } from '@/components/challenges/ResultNotice';
import { Rules } from '@/components/challenges/Rules';
import { Summary } from '@/components/challenges/Summary';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Challenge } from '@/core/challenges/challenge';
import { formatDates } from '@/core/challenges/describe';
import { hasEnded } from '@/core/challenges/schedule';

function mainAction(challenge: Challenge): ReactNode {
  const { me, kind, phase } = challenge;
  if (!me && !hasEnded(phase)) return <JoinChallenge challenge={challenge} />;
  if (me && kind === 'habit' && phase === 'running') return <CheckIn challenge={challenge} />;
  return null;
}

export function ChallengeScreen({ challenge }: { challenge: Challenge }): ReactNode {
  const { title, me, phase } = challenge;
  return (
    <Screen title={title} subtitle={formatDates(challenge)} footer={mainAction(challenge)}>
      <OfflineNotice text="These figures may be out of date." />
      <ResultNotice challenge={challenge} />
      <Summary challenge={challenge} />
      {me && <MyDays challenge={challenge} />}
      {phase !== 'upcoming' && <Board challenge={challenge} />}
      <Rules challenge={challenge} />
      {me && !hasEnded(phase) && <LeaveChallenge challenge={challenge} />}
    </Screen>
  );
}
