import type { Specialty } from '@/core/coaches/coach';

export interface CoachTables {
  coachProfiles: {
    userId: string;
    specialty: Specialty;
    bio: string;
    approval: 'waiting' | 'approved' | 'declined';
    appliedAt: string;
  };
  assignments: { memberId: string; coachId: string; assignedAt: string };
}
