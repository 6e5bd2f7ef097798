import type { ReactNode } from 'react';
import { EnrollmentRow } from '@/components/programs/EnrollmentRow';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { TaskCheck } from '@/components/programs/TaskCheck';
import { TaskLine, TasksByWeek } from '@/components/programs/TasksByWeek';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Enrollment } from '@/core/programs/enrollment';
import type { Program, Task } from '@/core/programs/program';

export function ProgramDetail({
  program,
  enrollment,
}: {
  program: Program;
  enrollment?: Enrollment;
}): ReactNode {
  function renderTask(task: Task): ReactNode {
    const canTick = enrollment?.state === 'active' && task.day <= enrollment.day;
    return canTick ? (
      <TaskCheck key={task.id} enrollment={enrollment} task={task} />
    ) : (
      <TaskLine key={task.id} task={task} />
    );
  }

  return (
    <>
      <ProgramCard program={program} />
      {enrollment && (
        <Card isList>
          <EnrollmentRow enrollment={enrollment} title="Your progress" />
        </Card>
      )}
      {program.evidence !== '' && (
        <Notice tone="neutral" icon="book-outline" title="The evidence" text={program.evidence} />
      )}
      <Section title="What you will do">
        <TasksByWeek tasks={program.tasks} currentDay={enrollment?.day} renderTask={renderTask} />
      </Section>
    </>
  );
}
