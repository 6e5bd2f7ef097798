import type { Generated, Selectable } from 'kysely';
import type { Condition, Goal, Role, Sex } from '@/core/accounts/user';
import type { GlucoseUnit } from '@/core/glucose/units';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: Generated<Role>;
    name: Generated<string>;
    birthYear: number | null;
    sex: Sex | null;
    heightCm: number | null;
    weightKg: number | null;
    conditions: Generated<Condition[]>;
    goals: Generated<Goal[]>;
    glucoseUnit: Generated<GlucoseUnit>;
    timezone: Generated<string>;
    reminderTimes: Generated<string[]>;
    locationOptIn: Generated<boolean>;
    sharesLogs: Generated<boolean>;
    aiConsent: Generated<boolean>;
    createdAt: string;
    deletedRequestedAt: string | null;
  };
  identities: { issuer: string; subject: string; userId: string };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
}

export type UserRow = Selectable<AccountTables['users']>;
