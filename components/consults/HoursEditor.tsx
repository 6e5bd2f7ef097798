import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { usePublishHours } from '@/api/consults';
import { useMe } from '@/api/me';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/pickers';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { useShowToast } from '@/context/toasts';
import { CONSULT_MINUTES } from '@/core/consults/consult';
import { MAX_RANGES, WEEKDAYS, weeklyHoursSchema, type WeeklyHours } from '@/core/consults/hours';
import { describeZone } from '@/core/wording';

const MORNING = { from: '09:00', to: '12:00' };
const AFTERNOON = { from: '14:00', to: '17:00' };

function RangeRow({
  index,
  weekday,
  onRemove,
}: {
  index: number;
  weekday: string;
  onRemove: () => void;
}): ReactNode {
  const { field: from } = useController({
    name: `hours.${index}.from`,
    rules: { deps: `hours.${index}.to` },
  });
  const { field: to, fieldState } = useController({ name: `hours.${index}.to` });
  return (
    <Column gap="xs">
      <Row gap="xxs">
        <Row gap="xxs" fills wraps>
          <Picker
            mode="time"
            label={`${weekday} from`}
            value={from.value}
            onChange={from.onChange}
          />
          <Text tone="neutral">–</Text>
          <Picker mode="time" label={`${weekday} to`} value={to.value} onChange={to.onChange} />
        </Row>
        <IconButton
          icon="close"
          tone="neutral"
          label={`Remove these hours on ${weekday}`}
          onPress={onRemove}
        />
      </Row>
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}

export function HoursEditor({ published }: { published: WeeklyHours }): ReactNode {
  const { timezone } = useMe();
  const styles = useStyles();
  const publish = usePublishHours();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(weeklyHoursSchema),
    defaultValues: published,
    mode: 'onChange',
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours' });
  return (
    <FormScreen
      title="Weekly hours"
      submitLabel="Publish hours"
      form={form}
      onSubmit={async (hours) => {
        await publish.mutateAsync(hours);
        goBack();
        showToast({ text: 'Hours published' });
      }}
    >
      <Text variant="small" tone="neutral">
        {`Members book ${CONSULT_MINUTES} minutes within these hours, which are in your time (${describeZone(timezone)}). Consults already booked stay.`}
      </Text>
      <View>
        {WEEKDAYS.map((weekday) => {
          const isOpen = fields.some((range) => range.weekday === weekday);
          return (
            <Column key={weekday} gap="xs" style={[styles.day, isOpen && styles.openDay]}>
              <Row gap="xxs">
                <Text variant="strong" fills>
                  {weekday}
                </Text>
                {!isOpen && (
                  <Text variant="small" tone="neutral">
                    No hours
                  </Text>
                )}
                <IconButton
                  icon="add-circle-outline"
                  label={`Add hours on ${weekday}`}
                  isDisabled={fields.length >= MAX_RANGES}
                  onPress={() => append({ weekday, ...(isOpen ? AFTERNOON : MORNING) })}
                />
              </Row>
              {fields.map(
                (range, index) =>
                  range.weekday === weekday && (
                    <RangeRow
                      key={range.id}
                      index={index}
                      weekday={weekday}
                      onRemove={() => remove(index)}
                    />
                  ),
              )}
            </Column>
          );
        })}
      </View>
    </FormScreen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { paddingVertical: space.xs, borderTopWidth: sizes.line, borderTopColor: colors.border },
  openDay: { paddingBottom: space.md },
}));
