import type { AccountTables } from '@/server/accounts/tables';
import type { AiCoachTables } from '@/server/aiCoach/tables';
import type { BillingTables } from '@/server/billing/tables';
import type { CallTables } from '@/server/calls/tables';
import type { ChallengeTables } from '@/server/challenges/tables';
import type { ChatTables } from '@/server/chat/tables';
import type { CircleTables } from '@/server/circles/tables';
import type { CoachTables } from '@/server/coaches/tables';
import type { CommunityTables } from '@/server/community/tables';
import type { ConsultTables } from '@/server/consults/tables';
import type { DeviceTables } from '@/server/devices/tables';
import type { EntryTables } from '@/server/entries/tables';
import type { FlagTables } from '@/server/flags/tables';
import type { FoodTables } from '@/server/foods/tables';
import type { LiveSessionTables } from '@/server/liveSessions/tables';
import type { MedicineTables } from '@/server/medicines/tables';
import type { ModerationTables } from '@/server/moderation/tables';
import type { PhotoTables } from '@/server/photos/tables';
import type { ProgramTables } from '@/server/programs/tables';

export interface Tables
  extends
    AccountTables,
    EntryTables,
    FlagTables,
    MedicineTables,
    FoodTables,
    PhotoTables,
    DeviceTables,
    BillingTables,
    ProgramTables,
    CommunityTables,
    ChallengeTables,
    CircleTables,
    ModerationTables,
    CoachTables,
    ChatTables,
    AiCoachTables,
    ConsultTables,
    LiveSessionTables,
    CallTables {}
