import type { AccountTables } from '@/server/accounts/tables';
import type { CoachTables } from '@/server/coaches/tables';
import type { EntryTables } from '@/server/entries/tables';
import type { FlagTables } from '@/server/flags/tables';
import type { Tables as Community } from '@/wiring/community/server-types';
import type { Tables as Devices } from '@/wiring/devices/server-types';
import type { Tables as Logging } from '@/wiring/logging/server-types';
import type { BillingTables } from '@/server/billing/tables';
import type { ProgramTables } from '@/server/programs/tables';
import type { Tables as Chat } from '@/wiring/chat/server-types';
import type { Tables as Video } from '@/wiring/video/server-types';

export interface Tables
  extends
    AccountTables,
    EntryTables,
    FlagTables,
    CoachTables,
    BillingTables,
    ProgramTables,
    Logging,
    Devices,
    Community,
    Chat,
    Video {}
