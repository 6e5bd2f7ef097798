import { randomUUID } from 'expo-crypto';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  useAllowance,
  useAskAiCoach,
  useExchanges,
  useMarkNudgesRead,
  useNudges,
} from '@/api/aiCoach';
import { useMe } from '@/api/me';
import { ConsentNotice } from '@/components/aiCoach/ConsentNotice';
import { LimitNotice } from '@/components/aiCoach/LimitNotice';
import { aiCoachLines } from '@/components/aiCoach/lines';
import type { ChatLine } from '@/components/chat/Bubble';
import { ChatView } from '@/components/chat/ChatView';
import { Composer } from '@/components/chat/Composer';
import { UnlessTyping } from '@/components/chat/UnlessTyping';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/context/clock';
import { MAX_QUESTION_LENGTH, type Question } from '@/core/aiCoach/exchange';
import { fixedReplyTo } from '@/core/aiCoach/safety';
import { plural } from '@/core/wording';

export function AiCoachChat(): ReactNode {
  const { aiConsent, timezone: zone, glucoseUnit } = useMe();
  const now = useNow();
  const allowance = useAllowance();
  const history = useExchanges();
  const asking = useAskAiCoach();
  const exchanges = history.data ?? [];
  const nudges = useNudges().data?.nudges ?? [];

  const { mutate: markNudgesRead } = useMarkNudgesRead();
  const hasUnread = nudges.some(({ readAt }) => !readAt);
  useEffect(() => {
    if (hasUnread) markNudgesRead();
  }, [hasUnread, markNudgesRead]);

  /** The phone knows our fixed replies too, so that help with a low needs no connection. */
  function ownReplyTo(text: string): string | null {
    return fixedReplyTo(text, { now, zone, glucoseUnit, medicineNames: [] });
  }

  async function ask(text: string): Promise<void> {
    // Only the answer may have been lost, and under the same id a second try costs nothing.
    const isRetry = asking.isError && asking.variables.text === text;
    const question = isRetry ? asking.variables : { id: randomUUID(), text };
    if (ownReplyTo(text)) {
      // It is answered whatever the server says, and nothing may cover the advice.
      Keyboard.dismiss();
      asking.mutate(question);
    } else {
      await asking.mutateAsync(question, { onError: () => Keyboard.dismiss() });
    }
  }

  function unansweredLines({ id, text }: Question): ChatLine[] {
    if (exchanges.some((exchange) => exchange.id === id)) return [];
    const mine = { id, isMine: true, text };
    const reply = ownReplyTo(text);
    if (reply) return [{ id: `${id}-reply`, isMine: false, text: reply }, mine];
    return asking.isError ? [] : [mine];
  }

  const unanswered = asking.variables ? unansweredLines(asking.variables) : [];
  const loadedFrom = (history.hasNextPage && exchanges.at(-1)?.sentAt) || '';
  const nudgesInView = nudges.filter(({ createdAt }) => createdAt >= loadedFrom);

  const isAdvising = asking.variables !== undefined && ownReplyTo(asking.variables.text) !== null;
  const footer = (
    <>
      {!isAdvising && (
        <UnlessTyping>
          <OfflineNotice text="The AI coach needs a connection. Help with a low works without one." />
          {aiConsent ? <LimitNotice /> : <ConsentNotice />}
        </UnlessTyping>
      )}
      <Composer maxLength={MAX_QUESTION_LENGTH} onSend={ask} />
    </>
  );
  return (
    <Screen
      title="AI coach"
      subtitle={allowance ? `${plural(allowance.left, 'free message')} left today` : undefined}
      scrolls={false}
      footer={footer}
    >
      <ChatView
        lines={[...unanswered, ...aiCoachLines(exchanges, nudgesInView)]}
        history={history}
        isTyping={asking.isPending && unanswered.length === 1}
        caution="An AI, which can be wrong. Not for emergencies, or for advice on medicines."
        empty={
          <EmptyState
            icon="sparkles-outline"
            title="Ask your AI coach"
            text="Try “How was my week?” or “What is a good breakfast for me?”"
          />
        }
      />
    </Screen>
  );
}
