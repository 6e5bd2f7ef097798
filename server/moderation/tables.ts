import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Subject } from '@/core/moderation/case';
import type { Appeal, DecisionAction } from '@/core/moderation/decision';
import type { ModerationNotice } from '@/core/moderation/notice';
import type { Reason, Report } from '@/core/moderation/report';

export interface ModerationTables {
  cases: {
    id: Generated<string>;
    subject: Subject;
    memberId: string;
    postId: string | null;
    participationId: string | null;
    place: string;
    evidence: string | null;
    priority: Generated<number>;
    /** Null while the case is not in the queue. */
    waitingSince: string | null;
  };
  reports: {
    id: Generated<string>;
    caseId: string;
    /** Null for an automatic report, and once the reporter has left. */
    reporterId: string | null;
    reason: Reason;
    note: Generated<string>;
    state: Generated<Report['state']>;
    day: string | null;
    /** A leaderboard row's name and total, or a day's steps, as reported. */
    seenName: string | null;
    seenAmount: number | null;
    createdAt: string;
  };
  decisions: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    caseId: string;
    reportId: string | null;
    adminId: string | null;
    memberId: string | null;
    action: DecisionAction;
    reason: string;
    day: string | null;
    mutedUntil: string | null;
    formerName: string | null;
    reverses: string | null;
    decidedAt: string;
  };
  appeals: {
    decisionId: string;
    caseId: string;
    userId: string;
    text: string;
    state: Generated<Appeal['state']>;
    answer: Generated<string>;
    createdAt: string;
  };
  moderationNotices: {
    id: Generated<string>;
    userId: string;
    caseId: string;
    kind: ModerationNotice['kind'];
    /** The decision, the report, or for support the case. */
    aboutId: string;
    sentAt: string;
    isRead: Generated<boolean>;
  };
}

export type CaseRow = Selectable<ModerationTables['cases']>;
export type ReportRow = Selectable<ModerationTables['reports']>;
export type DecisionRow = Selectable<ModerationTables['decisions']>;
