import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMe } from '@/api/me';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocalDay } from '@/context/clock';
import type { Coach } from '@/core/coaches/coach';
import { CONSULT_MINUTES } from '@/core/consults/consult';
import { BOOKABLE_DAYS, type Openings } from '@/core/consults/slots';
import { localDay } from '@/core/time';
import { describeDay, describeZone, formatTime } from '@/core/wording';

export interface ChosenSlot {
  coach: Coach;
  start: string;
}

type Choose = (slot: ChosenSlot) => void;

function CoachTimes({
  coach,
  starts,
  onChoose,
}: {
  coach: Coach;
  starts: string[];
  onChoose: Choose;
}): ReactNode {
  const { timezone } = useMe();
  const minWidth = useWindowDimensions().fontScale > 1 ? '50%' : '33.3%';
  if (starts.length === 0) return null;
  return (
    <Card gap="md">
      <Row isTopAligned>
        <Avatar name={coach.name} />
        <Column gap="xxs" fills>
          <Text variant="strong">{coach.name}</Text>
          <Text variant="small" tone="neutral">
            {coach.bio}
          </Text>
        </Column>
      </Row>
      <View style={styles.grid}>
        {starts.map((start) => {
          const time = formatTime(start, timezone);
          return (
            <View key={start} style={[styles.cell, { minWidth }]}>
              <Button
                label={time}
                name={`${time} with ${coach.name}`}
                variant="soft"
                isSmall
                onPress={() => onChoose({ coach, start })}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export function SlotPicker({
  openings,
  onChoose,
}: {
  openings: Openings;
  onChoose: Choose;
}): ReactNode {
  const { timezone } = useMe();
  const today = useLocalDay(timezone);
  const [pickedDay, setPickedDay] = useState<string>();
  const slots = useMemo(
    () => openings.slots.map((slot) => ({ ...slot, day: localDay(slot.start, timezone) })),
    [openings, timezone],
  );
  if (slots.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No free times"
        text={`Nothing is open in the next ${BOOKABLE_DAYS} days. Try another kind of coach, or look again tomorrow.`}
      />
    );
  }

  const days = [...new Set(slots.map(({ day }) => day))];
  const shownDay = days.find((day) => day === pickedDay) ?? days[0];
  const shown = slots.filter(({ day }) => day === shownDay);
  return (
    <>
      <Chips
        scrolls
        options={Object.fromEntries(days.map((day) => [day, describeDay(day, today)]))}
        value={shownDay}
        onChange={setPickedDay}
      />
      <Text variant="small" tone="neutral">
        {`${CONSULT_MINUTES} minutes each, shown in your time (${describeZone(timezone)}).`}
      </Text>
      {openings.coaches.map((coach) => (
        <CoachTimes
          key={coach.id}
          coach={coach}
          starts={shown.filter(({ coachId }) => coachId === coach.id).map(({ start }) => start)}
          onChoose={onChoose}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { padding: space.xxs },
});
