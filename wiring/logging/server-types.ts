import type { AiClient } from '@/server/ai/client';
import type { FoodTables } from '@/server/foods/tables';
import type { MedicineTables } from '@/server/medicines/tables';
import type { PhotoTables } from '@/server/photos/tables';

export interface Tables extends MedicineTables, FoodTables, PhotoTables {}

export interface ServerParts {
  /** Null when the operator runs no AI server. */
  ai: AiClient | null;
}
