import type { ChallengeTables } from '@/server/challenges/tables';
import type { CircleTables } from '@/server/circles/tables';
import type { CommunityTables } from '@/server/community/tables';
import type { ModerationTables } from '@/server/moderation/tables';

export interface Tables extends CommunityTables, ChallengeTables, CircleTables, ModerationTables {}
