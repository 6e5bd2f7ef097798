import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { RangeTag } from '@/components/entries/RangeTag';
import { openTrend } from '@/components/trends/links';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';
import { useNow } from '@/context/clock';
import { CONTEXT_LABELS, describeReading } from '@/core/entries/describe';
import type { EntryOf } from '@/core/entries/entry';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL, VERY_HIGH_ABOVE_MGDL } from '@/core/glucose/ranges';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { localDay } from '@/core/time';
import { describeAge } from '@/core/wording';

const SCALE_FROM_MGDL = 40;
const SCALE_TO_MGDL = 300;

function RangeScale({ mgdl }: { mgdl: number }): ReactNode {
  const styles = useStyles();
  const { ranges } = useTheme();
  const share = (mgdl - SCALE_FROM_MGDL) / (SCALE_TO_MGDL - SCALE_FROM_MGDL);
  const stretches = [
    { backgroundColor: ranges.low, flex: LOW_BELOW_MGDL - SCALE_FROM_MGDL },
    { backgroundColor: ranges.inRange, flex: IN_RANGE_UP_TO_MGDL - LOW_BELOW_MGDL },
    { backgroundColor: ranges.high, flex: VERY_HIGH_ABOVE_MGDL - IN_RANGE_UP_TO_MGDL },
    { backgroundColor: ranges.veryHigh, flex: SCALE_TO_MGDL - VERY_HIGH_ABOVE_MGDL },
  ];
  return (
    <Row gap="xxs" aria-hidden style={styles.scale}>
      {stretches.map((stretch) => (
        <View key={stretch.backgroundColor} style={[styles.stretch, stretch]} />
      ))}
      <View style={[styles.marker, { left: `${100 * Math.min(Math.max(share, 0), 1)}%` }]} />
    </Row>
  );
}

export function LatestGlucose({
  reading,
  unit,
}: {
  reading: EntryOf<'glucose'>;
  unit: GlucoseUnit;
}): ReactNode {
  const styles = useStyles();
  const day = localDay(reading.takenAt, useMe().timezone);
  const age = describeAge(reading.takenAt, useNow());
  const { mgdl, context, beyondSensor } = reading.value;
  return (
    <Tappable accessibilityHint="Opens that day’s chart" onPress={() => openTrend('day', { day })}>
      <Card title="Latest glucose" gap="xs" accessory={<RangeTag mgdl={mgdl} />}>
        <Row accessible wraps style={styles.figure}>
          <Text variant="figure">
            {beyondSensor ? describeReading(reading.value, unit) : glucoseNumber(mgdl, unit)}
          </Text>
          <Text tone="neutral" style={styles.unit}>
            {beyondSensor ? 'beyond the sensor’s range' : unit}
          </Text>
          <Text variant="small" tone="neutral">
            {context === 'random' ? age : `${CONTEXT_LABELS[context]} · ${age}`}
          </Text>
        </Row>
        <RangeScale mgdl={mgdl} />
      </Card>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figure: { alignItems: 'baseline', rowGap: 0 },
  unit: { flexGrow: 1 },
  scale: { height: space.md },
  stretch: { height: space.sm, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: space.md,
    height: space.md,
    marginLeft: -space.sm,
    borderRadius: radii.pill,
    borderWidth: space.xs,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
