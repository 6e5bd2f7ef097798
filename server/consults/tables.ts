import type { Generated } from 'kysely';
import type { Consult } from '@/core/consults/consult';
import type { HoursRange, Span } from '@/core/consults/hours';

export interface ConsultTables {
  coachHours: HoursRange & { coachId: string };
  consults: Span & {
    id: Generated<string>;
    memberId: string;
    coachId: string;
    roomId: Generated<string>;
    hasMet: Generated<boolean>;
    cancelledBy: Consult['cancelledBy'];
    /** Stays true after a late cancellation. */
    holdsSlot: Generated<boolean>;
  };
}
