import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';

interface FormScreenProps<Typed extends FieldValues, Valid> extends Pick<
  ScreenProps,
  'title' | 'accessory' | 'children'
> {
  form: UseFormReturn<Typed, unknown, Valid>;
  submitLabel?: string;
  submitTone?: ToneName;
  /** Saves, then leaves the screen. If it throws, the form stays, with the reason. */
  onSubmit: (values: Valid) => Promise<void>;
}

export function FormScreen<Typed extends FieldValues, Valid>({
  form,
  submitLabel = 'Save',
  submitTone,
  onSubmit,
  children,
  ...screen
}: FormScreenProps<Typed, Valid>): ReactNode {
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const [error, setError] = useState<unknown>();
  // A second tap can land before the button has re-rendered as busy.
  const isUnderWay = useRef(false);

  async function submit(): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setError(undefined);
    await form.handleSubmit(onSubmit)().catch(setError);
    isUnderWay.current = false;
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {Object.keys(errors).length > 0 && (
        <Text variant="small" tone="danger" isCentered>
          Something above needs another look.
        </Text>
      )}
      <Button label={submitLabel} tone={submitTone} isBusy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <DiscardGuard hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful}>
        <Screen {...screen} leave="close" footer={footer}>
          {children}
        </Screen>
      </DiscardGuard>
    </FormProvider>
  );
}
