import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TaskLine, TasksByWeek } from '@/components/programs/TasksByWeek';
import { TaskSheet } from '@/components/programs/TaskSheet';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Task } from '@/core/programs/program';

export function TasksField(): ReactNode {
  const { field, fieldState } = useController<{ tasks: Task[] }, 'tasks'>({ name: 'tasks' });
  const [editing, setEditing] = useState<Task>();
  const [lastEditedDay, setLastEditedDay] = useState<number>();
  const tasks = field.value;

  function addTask(): void {
    setEditing({
      id: randomUUID(),
      day: Math.max(0, ...tasks.map(({ day }) => day)) + 1,
      text: '',
      type: 'learn',
    });
  }

  function finishEditing(edited: Task | null): void {
    const others = tasks.filter(({ id }) => id !== editing?.id);
    field.onChange(edited ? [...others, edited] : others);
    setLastEditedDay(edited?.day ?? editing?.day);
    setEditing(undefined);
  }

  return (
    <Section title="Tasks" action={{ label: 'Add a task', onPress: addTask }}>
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      <Text variant="small" tone="neutral">
        Tap a task to change it. Members keep their day and their ticks.
      </Text>
      <TasksByWeek
        key={lastEditedDay}
        tasks={tasks}
        currentDay={lastEditedDay}
        renderTask={(task) => (
          <Tappable key={task.id} onPress={() => setEditing(task)}>
            <TaskLine task={task} />
          </Tappable>
        )}
      />
      {editing && (
        <TaskSheet task={editing} onDone={finishEditing} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
