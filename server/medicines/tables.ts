import type { ColumnType } from 'kysely';
import type { MedicationFields, Regimen } from '@/core/medicines/medication';

export interface MedicineTables {
  medications: MedicationFields & {
    userId: string;
    id: string;
    regimens: ColumnType<Regimen[], string, string>;
    /** A removed medicine leaves the list, and stays in past adherence. */
    removedAt: string | null;
  };
}
