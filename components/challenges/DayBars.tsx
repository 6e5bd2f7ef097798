import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_LOOKS } from '@/components/challenges/looks';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Challenge, ChallengeKind } from '@/core/challenges/challenge';
import { formatAmount, formatDates } from '@/core/challenges/describe';
import type { ChallengeDay } from '@/core/challenges/progress';
import { roundTo } from '@/core/numbers';
import { eachDay } from '@/core/time';
import { formatDay } from '@/core/wording';

const DAYS_SHOWN = 7;
const BAR_HEIGHTS: Record<ChallengeKind, number> = { steps: sizes.chart / 2, habit: sizes.badge };

function inThousands(steps: number): string {
  return steps < 1000 ? String(steps || '–') : `${roundTo(steps / 1000, 1)}k`;
}

interface BarProps extends Pick<ChallengeDay, 'day' | 'counted' | 'struck'> {
  challenge: Challenge;
  tallest: number;
}

function Bar({ challenge: { kind, today }, day, counted, struck, tallest }: BarProps): ReactNode {
  const { colors, tones } = useTheme();
  const { tone } = KIND_LOOKS[kind];
  const caption = {
    variant: 'tiny',
    tone: day === today ? tone : 'neutral',
    maxFontSizeMultiplier: BAR_TEXT_SCALE,
  } as const;
  return (
    <Column
      gap="xs"
      fills
      isCentered
      accessible
      role="img"
      aria-label={`${formatDay(day)}, ${struck ? 'struck' : formatAmount(counted, kind)}`}
    >
      {kind === 'steps' && <Text {...caption}>{inThousands(counted)}</Text>}
      <View
        style={[
          styles.track,
          { height: BAR_HEIGHTS[kind], backgroundColor: tones[struck ? 'danger' : 'neutral'].soft },
        ]}
      >
        <View
          style={[
            styles.fill,
            { height: `${(100 * counted) / tallest}%`, backgroundColor: tones[tone].strong },
          ]}
        />
        {struck && <Icon name="close" tone="danger" size={sizes.smallIcon} />}
        {kind === 'habit' && counted > 0 && (
          <Icon name="checkmark" color={colors.onStrong} size={sizes.smallIcon} />
        )}
      </View>
      <Text {...caption}>{day === today ? 'Today' : formatDay(day, 'EEE')}</Text>
    </Column>
  );
}

/** Seven days at a time, starting with the latest, so that a challenge of any length stays readable. */
export function DayBars({
  challenge,
  days,
}: {
  challenge: Challenge;
  days: ChallengeDay[];
}): ReactNode {
  const [weeksBack, setWeeksBack] = useState(0);
  const all = eachDay(challenge.start, challenge.end);
  const lived = all.filter((day) => day <= challenge.today).length;
  const first = Math.max(0, lived - DAYS_SHOWN * (weeksBack + 1));
  const week = all.slice(first, first + DAYS_SHOWN);
  const bars = week.map(
    (day) => days.find((known) => known.day === day) ?? { day, counted: 0, struck: false },
  );
  const tallest = Math.max(1, ...bars.map(({ counted }) => counted));

  return (
    <>
      <Row gap="xxs">
        {bars.map((bar) => (
          <Bar key={bar.day} {...bar} challenge={challenge} tallest={tallest} />
        ))}
      </Row>
      {lived > DAYS_SHOWN && (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Earlier days"
            tone="neutral"
            isDisabled={first === 0}
            onPress={() => setWeeksBack(weeksBack + 1)}
          />
          <Text variant="small" tone="neutral" isCentered fills>
            {formatDates({ start: week[0] ?? challenge.start, end: week.at(-1) ?? challenge.end })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Later days"
            tone="neutral"
            isDisabled={weeksBack === 0}
            onPress={() => setWeeksBack(weeksBack - 1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    width: space.lg + space.xs,
    borderRadius: radii.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: radii.sm },
  pager: { marginBottom: -space.sm, marginTop: -space.xs },
});
