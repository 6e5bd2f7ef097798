import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { useTheme } from '@/context/appearance';
import { useServices } from '@/context/services';
import { atLocalTime, HOUR_MS, localClockTime, localDay, shiftInstant } from '@/core/time';
import { formatClockTime, formatDay } from '@/core/wording';

interface PickerProps<Value = string> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A day (`2027-01-31`) or a clock time (`08:30`), in the platform's own picker. */
export function Picker({ mode, ...picker }: PickerProps & { mode: 'date' | 'time' }): ReactNode {
  const { DateTimeInput } = useServices();
  const { scheme } = useTheme();
  const shown =
    mode === 'date' ? formatDay(picker.value, 'MMM d, yyyy') : formatClockTime(picker.value);
  return (
    <DateTimeInput
      {...picker}
      mode={mode}
      scheme={scheme}
      renderButton={(open) => (
        <Button label={shown} name={`${picker.label}, ${shown}`} variant="soft" onPress={open} />
      )}
    />
  );
}

/** An instant, picked as a day and a time in `zone`. */
export function InstantPicker({
  label,
  value,
  zone,
  onChange,
}: PickerProps & { zone: string }): ReactNode {
  const day = localDay(value, zone);
  const time = localClockTime(value, zone);
  return (
    <Row wraps>
      <Picker
        mode="date"
        label={`${label} date`}
        value={day}
        onChange={(picked) => onChange(atLocalTime(picked, time, zone))}
      />
      <Picker
        mode="time"
        label={`${label} time`}
        value={time}
        onChange={(picked) => onChange(atLocalTime(day, picked, zone))}
      />
    </Row>
  );
}

const FIRST_TIME = '08:00';
const NEXT_TIME_AFTER_MS = 5 * HOUR_MS;

export function ClockTimesPicker({
  label,
  value,
  onChange,
  max,
}: PickerProps<string[]> & { max: number }): ReactNode {
  const last = value.at(-1);
  const suggested = last
    ? localClockTime(shiftInstant(`2000-01-01T${last}Z`, NEXT_TIME_AFTER_MS), 'UTC')
    : FIRST_TIME;
  return (
    <Column gap="sm">
      {value.map((time, index) => (
        <Row key={index}>
          <Picker
            mode="time"
            label={`${label} ${index + 1}`}
            value={time}
            onChange={(picked) =>
              onChange(value.map((other, at) => (at === index ? picked : other)))
            }
          />
          <IconButton
            icon="remove-circle-outline"
            tone="danger"
            label={`Remove ${formatClockTime(time)}`}
            onPress={() => onChange(value.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      {value.length < max && (
        <Row>
          <Button
            label="Add a time"
            icon="add"
            variant="soft"
            isSmall
            onPress={() => onChange([...value, suggested])}
          />
        </Row>
      )}
    </Column>
  );
}
