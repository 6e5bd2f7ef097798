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
  isNew: boolean;
  /** Null removes the task. */
  onDone: (task: Task | null) => void;
  onClose: () => void;
}

export function TaskSheet({ task, isNew, onDone, onClose }: TaskSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...task, day: String(task.day) },
  });
  const keep = form.handleSubmit((edited) => onDone(edited));
  // A tap outside the sheet, meant for the keyboard, must not lose what was typed.
  const close = form.formState.isDirty ? (): void => void keep() : onClose;

  return (
    <Sheet title={isNew ? 'New task' : 'Edit task'} onClose={close}>
      <FormProvider {...form}>
        <TextField name="text" label="What to do" multiline />
        <TextField name="day" label="Day" inputMode="numeric" />
        <ChoiceField name="type" label="Kind" options={TASK_TYPE_LABELS} />
      </FormProvider>
      <Row>
        <Button
          label={isNew ? 'Discard' : 'Remove'}
          variant="soft"
          tone="danger"
          fills
          onPress={() => onDone(null)}
        />
        <Button label="Done" fills onPress={keep} />
      </Row>
    </Sheet>
  );
}
