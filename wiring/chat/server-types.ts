import type { AiCoachTables } from '@/server/aiCoach/tables';
import type { ChatTables } from '@/server/chat/tables';

export interface Tables extends ChatTables, AiCoachTables {}
