import type { ColumnType, Generated } from 'kysely';
import type { Bookmark } from '@/core/programs/enrollment';
import type { ProgramDraft, Task } from '@/core/programs/program';

export interface ProgramTables {
  programs: Omit<ProgramDraft, 'tasks'> & {
    id: Generated<string>;
    tasks: ColumnType<Task[], string, string>;
  };
  enrollments: Bookmark & {
    id: Generated<string>;
    userId: string;
    programId: string;
    startDate: string;
    completedTaskIds: Generated<string[]>;
  };
  programInvitations: { memberId: string; programId: string; coachId: string };
}
