import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveCircle } from '@/api/circles';
import { SwitchField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { Card } from '@/components/ui/Card';
import { useShowToast } from '@/context/toasts';
import { circleDetailsSchema, type Circle } from '@/core/circles/circle';

export function CircleEditor({ circle }: { circle?: Circle }): ReactNode {
  const save = useSaveCircle(circle?.id);
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(circleDetailsSchema),
    defaultValues: circle ?? { title: '', topic: '', archived: false },
  });
  return (
    <FormScreen
      title={circle ? 'Edit circle' : 'New circle'}
      form={form}
      onSubmit={async (details) => {
        await save.mutateAsync(details);
        goBack();
        showToast({ text: 'Circle saved' });
      }}
    >
      <TextField name="title" label="Title" />
      <TextField
        name="topic"
        label="Topic"
        hint="Who it is for. Everyone can read this before joining."
        multiline
      />
      {circle && (
        <Card isList>
          <SwitchField
            name="archived"
            label="Archived"
            hint="Its members can still read it. Nobody can join or post."
          />
        </Card>
      )}
    </FormScreen>
  );
}
