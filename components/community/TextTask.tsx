import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import type { InputProps } from '@/components/ui/Input';
import { useShowToast } from '@/context/toasts';

interface TextTaskProps {
  title: string;
  field: InputProps;
  schema: z.ZodString;
  startsAs?: string;
  submitLabel: string;
  doneText: string;
  onSubmit: (text: string) => Promise<unknown>;
  /** Sits above the field. */
  children?: ReactNode;
}

/** A task that asks for one piece of text: a post, a name, a reason or an appeal. */
export function TextTask({
  field,
  schema,
  startsAs = '',
  doneText,
  onSubmit,
  children,
  ...screen
}: TextTaskProps): ReactNode {
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: startsAs },
  });
  return (
    <FormScreen
      {...screen}
      form={form}
      onSubmit={async ({ text }) => {
        await onSubmit(text);
        goBack();
        showToast({ text: doneText });
      }}
    >
      {children}
      <TextField name="text" autoFocus multiline {...field} />
    </FormScreen>
  );
}
