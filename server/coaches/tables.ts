import type { Generated } from 'kysely';
import type { Application, Approval } from '@/core/coaches/coach';

export interface CoachTables {
  coachProfiles: Application & { userId: string; approval: Approval; appliedAt: string };
  assignments: { memberId: string; coachId: string; assignedAt: string; isNew: Generated<boolean> };
}
