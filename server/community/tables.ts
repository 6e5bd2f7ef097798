import type { Generated, Selectable } from 'kysely';

export interface CommunityTables {
  communityProfiles: {
    userId: string;
    name: string;
    isAlias: Generated<boolean>;
    termsAcceptedAt: string | null;
  };
}

export type ProfileRow = Selectable<CommunityTables['communityProfiles']>;
