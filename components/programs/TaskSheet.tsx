import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { typedCount } from '@/core/numbers';
import { TASK_TYPE_LABELS, taskSchema, type Task } from '@/core/programs/program';

const schema = taskSchema.extend({ day: typedCount.pipe(taskSchema.shape.day) });

interface TaskSheetProps {
  task: Task;
  /** Null removes the task. */
  onDone: (task: Task | null) => void;
  onClose: () => void;
}

export function TaskSheet({ task, onDone, onClose }: TaskSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...task, day: String(task.day) },
  });
  return (
    <Sheet title="Task" onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="text" label="What to do" multiline />
        <TextField name="day" label="Day" inputMode="numeric" />
        <ChoiceField name="type" label="Kind" options={TASK_TYPE_LABELS} />
      </FormProvider>
      <Row>
        <Button label="Remove" variant="soft" tone="danger" fills onPress={() => onDone(null)} />
        <Button label="Done" fills onPress={form.handleSubmit((edited) => onDone(edited))} />
      </Row>
    </Sheet>
  );
}
