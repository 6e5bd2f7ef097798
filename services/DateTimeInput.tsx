import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `2027-01-31` or `08:30`. */
  value: string;
  onChange: (value: string) => void;
  scheme: 'light' | 'dark';
  /** Draws the button, on platforms whose picker is a dialog that something must open. */
  renderButton: (open: () => void) => ReactNode;
}

/** The value is a wall-clock one, so the picker runs in UTC, where no clock change can shift it. */
export function SystemDateTimeInput({
  label,
  mode,
  value,
  onChange,
  scheme,
  renderButton,
}: DateTimeInputProps): ReactNode {
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    onValueChange: (_event: unknown, picked: Date): void => {
      const text = picked.toISOString();
      onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };
  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(picker));
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}
