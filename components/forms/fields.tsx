import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chips, MultiChips, type Options } from '@/components/ui/Chips';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { ClockTimesPicker, InstantPicker, Picker } from '@/components/ui/pickers';

/** The shared controls, each tied by `name` to the form around it. */
interface Named extends Omit<FieldProps, 'error'> {
  name: string;
}

export function TextField({ name, ...input }: Named & InputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <Input
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ChoiceField({
  name,
  options,
  scrolls,
  ...frame
}: Named & { options: Options<string>; scrolls?: boolean }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Chips options={options} scrolls={scrolls} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

interface MultiChoiceFieldProps extends Named {
  options: Options<string>;
  /** A choice, such as "None", that cannot go with any other. */
  exclusive?: string;
}

export function MultiChoiceField({
  name,
  options,
  exclusive,
  ...frame
}: MultiChoiceFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  function change(chosen: string[]): void {
    const isExclusiveNewest = exclusive !== undefined && chosen.at(-1) === exclusive;
    field.onChange(
      isExclusiveNewest ? [exclusive] : chosen.filter((choice) => choice !== exclusive),
    );
  }
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <MultiChips options={options} value={field.value} onChange={change} />
    </Field>
  );
}

export function SwitchField({ name, label, hint }: Named): ReactNode {
  const { field } = useController({ name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}

export function PickerField({
  name,
  mode,
  ...frame
}: Named & { mode: 'date' | 'time' }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Row>
        <Picker mode={mode} label={frame.label} value={field.value} onChange={field.onChange} />
      </Row>
    </Field>
  );
}

export function InstantField({ name, zone, ...frame }: Named & { zone: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <InstantPicker
        label={frame.label}
        zone={zone}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function ClockTimesField({ name, max, ...frame }: Named & { max: number }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <ClockTimesPicker
        label={frame.label}
        max={max}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
