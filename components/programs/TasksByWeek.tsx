import { useState, type ReactNode } from 'react';
import { LOOKS, type Look } from '@/components/entries/looks';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { DAYS_A_WEEK, type Task, type TaskType } from '@/core/programs/program';

const TASK_LOOKS: Record<TaskType, Look> = {
  ...LOOKS,
  learn: { icon: 'bulb-outline', tone: 'warning' },
};

export function TaskLine({ task }: { task: Task }): ReactNode {
  const { icon, tone } = TASK_LOOKS[task.type];
  return (
    <Row gap="md" style={{ paddingVertical: space.sm }}>
      <Icon name={icon} tone={tone} />
      <Text fills>{task.text}</Text>
    </Row>
  );
}

function weekOf(day: number): string {
  return String(Math.ceil(day / DAYS_A_WEEK));
}

interface TasksByWeekProps {
  tasks: Task[];
  currentDay?: number;
  renderTask: (task: Task) => ReactNode;
}

export function TasksByWeek({ tasks, currentDay = 1, renderTask }: TasksByWeekProps): ReactNode {
  const days = [...new Set(tasks.map(({ day }) => day))].sort((a, b) => a - b);
  const weeks = Object.fromEntries(days.map((day) => [weekOf(day), `Week ${weekOf(day)}`]));
  const [picked, setPicked] = useState<string>();
  const week = [picked, weekOf(currentDay), ...Object.keys(weeks)].find(
    (candidate) => candidate && candidate in weeks,
  );

  return (
    <>
      {Object.keys(weeks).length > 1 && (
        <Chips options={weeks} value={week} onChange={setPicked} scrolls />
      )}
      {days
        .filter((day) => weekOf(day) === week)
        .map((day) => (
          <Card key={day} title={`Day ${day}`} isList>
            {tasks.filter((task) => task.day === day).map(renderTask)}
          </Card>
        ))}
    </>
  );
}
