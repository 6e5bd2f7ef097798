import type { ReactNode } from 'react';
import { useReportReply } from '@/api/aiCoach';
import type { ChatLine } from '@/components/chat/Bubble';
import { AskFirst } from '@/components/ui/AskFirst';
import { IconButton } from '@/components/ui/Button';
import type { Exchange } from '@/core/aiCoach/exchange';
import { titleOfNudge, type Nudge } from '@/core/aiCoach/nudge';

type TimedLine = ChatLine & { at: string };

function ReportButton({ replyId }: { replyId: string }): ReactNode {
  return (
    <AskFirst
      title="Report this reply?"
      text="Tell us if it is wrong, unsafe or unkind. An admin will read this reply, without your name or the rest of your chat."
      confirmLabel="Report"
      write={useReportReply(replyId)}
    >
      {(ask) => (
        <IconButton icon="flag-outline" label="Report this reply" tone="neutral" onPress={ask} />
      )}
    </AskFirst>
  );
}

function reportable({ id, isReported }: Exchange | Nudge): Partial<ChatLine> {
  return isReported ? { status: 'Reported' } : { accessory: <ReportButton replyId={id} /> };
}

function exchangeLines(exchange: Exchange): TimedLine[] {
  const { id, text, reply, sentAt: at } = exchange;
  return [
    { ...reportable(exchange), id: `${id}-reply`, isMine: false, text: reply, at },
    { id, isMine: true, text, at },
  ];
}

function nudgeLine(nudge: Nudge): TimedLine {
  const { id, text, createdAt: at, isFixed } = nudge;
  const line = { id, isMine: false, title: titleOfNudge(nudge), text, at };
  return isFixed ? line : { ...reportable(nudge), ...line };
}

/** Messages, replies and nudges as one chat, newest first. */
export function aiCoachLines(exchanges: Exchange[], nudges: Nudge[]): ChatLine[] {
  return [...exchanges.flatMap(exchangeLines), ...nudges.map(nudgeLine)].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  );
}
