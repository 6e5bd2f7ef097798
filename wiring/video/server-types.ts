import type { CallTables } from '@/server/calls/tables';
import type { ConsultTables } from '@/server/consults/tables';
import type { LiveSessionTables } from '@/server/liveSessions/tables';

export interface Tables extends CallTables, ConsultTables, LiveSessionTables {}
