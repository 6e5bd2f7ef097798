import type { Generated, Selectable } from 'kysely';
import type { ChallengeRules } from '@/core/challenges/challenge';

export interface ChallengeTables {
  challenges: ChallengeRules & { id: Generated<string> };
  participations: {
    id: Generated<string>;
    challengeId: string;
    userId: string;
    /** The member's time zone when they first joined. */
    zone: string;
    total: Generated<number>;
    hasLeft: Generated<boolean>;
    disqualified: Generated<boolean>;
  };
  challengeDays: {
    userId: string;
    challengeId: string;
    day: string;
    device: number;
    byHand: number;
    origin: string | null;
    struck: Generated<boolean>;
  };
}

export type ChallengeRow = Selectable<ChallengeTables['challenges']>;
export type ParticipationRow = Selectable<ChallengeTables['participations']>;
