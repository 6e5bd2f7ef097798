import type { AccountTables } from '@/server/accounts/tables';
import type { CoachTables } from '@/server/coaches/tables';
import type { EntryTables } from '@/server/entries/tables';
import type { FlagTables } from '@/server/flags/tables';
import type { Tables as Community } from '@/wiring/community/server-types';
import type { Tables as Devices } from '@/wiring/devices/server-types';
import type { Tables as Logging } from '@/wiring/logging/server-types';
import type { BillingTables } from '@/server/billing/tables';
import type { ProgramTables } from '@/server/programs/tables';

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
    Community {}
