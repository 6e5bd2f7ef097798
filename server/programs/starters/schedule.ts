import { DAYS_A_WEEK, type ProgramDraft, type Task, type TaskType } from '@/core/programs/program';

type Step = [TaskType, string];

interface Week {
  /** Repeated on each day of the week. */
  habit: Step;
  days: [Step, Step, Step, Step, Step, Step, Step];
}

function toTask(id: string, day: number, [type, text]: Step): Task {
  return { id, day, type, text };
}

export function schedule(weeks: Week[]): Pick<ProgramDraft, 'weeks' | 'tasks'> {
  const tasks = weeks.flatMap(({ habit, days }, week) =>
    days.flatMap((step, weekday) => {
      const day = week * DAYS_A_WEEK + weekday + 1;
      return [toTask(`day-${day}`, day, step), toTask(`habit-${day}`, day, habit)];
    }),
  );
  return { weeks: weeks.length, tasks };
}
