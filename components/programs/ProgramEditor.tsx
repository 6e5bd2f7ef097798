import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveProgram } from '@/api/programs';
import { MultiChoiceField, SwitchField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { TasksField } from '@/components/programs/TasksField';
import { Card } from '@/components/ui/Card';
import { useShowToast } from '@/context/toasts';
import { CONDITION_LABELS, GOAL_LABELS } from '@/core/accounts/user';
import { typedCount } from '@/core/numbers';
import {
  programDraftSchema,
  programFieldsSchema,
  type Program,
  type ProgramDraft,
} from '@/core/programs/program';

const schema = programFieldsSchema.extend({ weeks: typedCount }).pipe(programDraftSchema);

const BLANK: ProgramDraft = {
  title: '',
  summary: '',
  evidence: '',
  conditions: [],
  goals: [],
  weeks: 4,
  premium: false,
  tasks: [],
};

export function ProgramEditor({ program }: { program?: Program }): ReactNode {
  const save = useSaveProgram(program?.id);
  const showToast = useShowToast();
  const before = program ?? BLANK;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...before, weeks: String(before.weeks) },
  });
  return (
    <FormScreen
      title={program ? 'Edit program' : 'New program'}
      form={form}
      onSubmit={async (draft) => {
        await save.mutateAsync(draft);
        goBack();
        showToast({ text: 'Program saved' });
      }}
    >
      <TextField name="title" label="Title" />
      <TextField name="summary" label="Summary" multiline />
      <TextField
        name="evidence"
        label="Evidence"
        hint="The study or guideline that it is based on."
        multiline
      />
      <TextField name="weeks" label="Length" unit="weeks" inputMode="numeric" />
      <Card isList>
        <SwitchField
          name="premium"
          label="Premium"
          hint="Members who have already joined keep their terms."
        />
      </Card>
      <MultiChoiceField
        name="conditions"
        label="Suggested for these conditions"
        options={CONDITION_LABELS}
      />
      <MultiChoiceField name="goals" label="And for these goals" options={GOAL_LABELS} />
      <TasksField />
    </FormScreen>
  );
}
