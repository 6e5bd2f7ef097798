import type { Generated } from 'kysely';
import type { NudgeSlot } from '@/core/aiCoach/nudge';

export interface AiCoachTables {
  nudges: NudgeSlot & {
    id: Generated<string>;
    userId: string;
    text: string;
    isFixed: Generated<boolean>;
    createdAt: string;
    /** When the AI may next be asked to replace a fixed tip. */
    askAiAt: string;
    readAt: string | null;
  };
  aiExchanges: {
    userId: string;
    id: string;
    position: Generated<number>;
    text: string;
    /** Null while the AI is writing. */
    reply: string | null;
    isFixed: boolean;
    sentAt: string;
    /** The end of the free plan's day that it counts in, if it counts. */
    countsUntil: string | null;
  };
  aiReports: {
    id: Generated<string>;
    userId: string;
    /** An exchange or a nudge. */
    replyId: string;
    text: string;
    reportedAt: string;
    reviewedAt: string | null;
  };
}
