import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPANS, type DayChoice, type PeriodChoice } from '@/components/trends/usePeriod';
import { Button, IconButton } from '@/components/ui/Button';
import type { Options } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/pickers';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import { shiftDay } from '@/core/time';
import { describeDay, formatDay } from '@/core/wording';

function describeDays(days: number, last: string, today: string): string {
  if (days === 1) return describeDay(last, today);
  const isThisYear = last.slice(0, 4) === today.slice(0, 4);
  return `${formatDay(shiftDay(last, 1 - days))} – ${formatDay(last, isThisYear ? 'MMM d' : 'MMM d, yyyy')}`;
}

/** Steps through time, `days` at once. Its middle opens a calendar. */
export function DateBar({ choice, days = 1 }: { choice: DayChoice; days?: number }): ReactNode {
  const { day, today, setDay } = choice;
  const [isPicking, setIsPicking] = useState(false);
  const shown = describeDays(days, day, today);
  const step = days === 1 ? 'day' : `${days} days`;
  const pickerLabel = days === 1 ? 'Day' : 'Last day';

  function returnToToday(): void {
    setDay(today);
    setIsPicking(false);
  }

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${step}`}
        onPress={() => setDay(shiftDay(day, -days))}
      />
      <Tappable
        aria-label={`Choose a date, ${shown}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <Icon name="calendar-outline" size={sizes.smallIcon} />
        <Text variant="strong" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {shown}
        </Text>
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label={`Next ${step}`}
        isDisabled={day === today}
        onPress={() => setDay(shiftDay(day, days))}
      />
      {isPicking && (
        <Sheet title="Go to a date" onClose={() => setIsPicking(false)}>
          <Row>
            <Text fills>{pickerLabel}</Text>
            <Picker mode="date" label={pickerLabel} value={day} onChange={setDay} />
          </Row>
          <Row>
            <Button label="Back to today" variant="soft" fills onPress={returnToToday} />
            <Button label="Done" fills onPress={() => setIsPicking(false)} />
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

export function PeriodBar({
  choice,
  spans = SPANS,
}: {
  choice: PeriodChoice;
  spans?: Options<string>;
}): ReactNode {
  return (
    <Column gap="xs">
      <Segments options={spans} value={choice.span} onChange={choice.setSpan} />
      <DateBar choice={choice} days={Number(choice.span)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { marginBottom: -space.sm },
});
