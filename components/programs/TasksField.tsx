import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { TaskLine, TasksByWeek } from '@/components/programs/TasksByWeek';
import { TaskSheet } from '@/components/programs/TaskSheet';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { DAYS_A_WEEK, type Task } from '@/core/programs/program';

export function TasksField(): ReactNode {
  const { field, fieldState } = useController<{ tasks: Task[] }, 'tasks'>({ name: 'tasks' });
  const [editing, setEditing] = useState<Task>();
  const [lastEditedDay, setLastEditedDay] = useState<number>();
  const tasks = field.value;
  const lastDay = Number(useWatch({ name: 'weeks' })) * DAYS_A_WEEK || Infinity;
  const isNew = !tasks.some(({ id }) => id === editing?.id);

  function addTask(): void {
    setEditing({
      id: randomUUID(),
      day: Math.min(Math.max(0, ...tasks.map(({ day }) => day)) + 1, lastDay),
      text: '',
      type: 'learn',
    });
  }

  function finishEditing(edited: Task | null): void {
    if (!edited) field.onChange(tasks.filter(({ id }) => id !== editing?.id));
    else if (isNew) field.onChange([...tasks, edited]);
    else field.onChange(tasks.map((task) => (task.id === edited.id ? edited : task)));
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
        {tasks.length === 0
          ? 'Give members something small to do each day.'
          : 'Tap a task to change it. Members keep their day and their ticks.'}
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
        <TaskSheet
          task={editing}
          isNew={isNew}
          onDone={finishEditing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
