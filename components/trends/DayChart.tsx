import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOOKS } from '@/components/entries/looks';
import type { Frame } from '@/components/trends/charts/drawing';
import { dayDrawing, pointOf } from '@/components/trends/charts/glucoseDrawings';
import { Plot } from '@/components/trends/charts/Plot';
import { FigureRow, spreadFigures } from '@/components/trends/FigureRow';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { opacities, sizes, space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import { describeReading } from '@/core/entries/describe';
import { entriesOfType, type Entry, type EntryType } from '@/core/entries/entry';
import { RANGE_LABELS, rangeOf } from '@/core/glucose/ranges';
import type { DayDetail } from '@/core/trends/day';
import { summariseGlucose } from '@/core/trends/describeFigures';
import { describeInRange } from '@/core/trends/describeRanges';
import { formatTime } from '@/core/wording';

const MARKED_TYPES: EntryType[] = ['meal', 'activity', 'medicine'];
const CHART_HEIGHT = sizes.chart + 2 * space.lg;
const MARK_SIZE = space.lg;
const LANE_HEIGHT = MARK_SIZE + space.xxs;

/** Each kind has a lane of its own under the axis, since a dose often comes with a meal. */
function Marks({ lanes, frame }: { lanes: Entry[][]; frame: Frame }): ReactNode {
  const { tones } = useTheme();
  return lanes.flatMap((entries, lane) =>
    entries.map(({ id, type, takenAt }) => {
      const { icon, tone } = LOOKS[type];
      const rule = {
        top: frame.top,
        height: frame.bottom - frame.top,
        backgroundColor: tones[tone].strong,
      };
      return (
        <View
          key={id}
          style={[
            styles.mark,
            { left: frame.x(Date.parse(takenAt)), paddingTop: CHART_HEIGHT + lane * LANE_HEIGHT },
          ]}
        >
          <View style={[styles.rule, rule]} />
          <IconBadge name={icon} tone={tone} size={MARK_SIZE} />
        </View>
      );
    }),
  );
}

export function DayChart({ detail, person }: { detail: DayDetail; person: Person }): ReactNode {
  const theme = useTheme();
  const { glucose, curve, entries } = detail;
  const unit = person.glucoseUnit;
  const { headline } = describeInRange(glucose, unit);
  const lanes = MARKED_TYPES.map((type) => entriesOfType(entries, type)).filter(
    (lane) => lane.length > 0,
  );
  const stops = [...curve, ...entriesOfType(entries, 'glucose')].map((reading) => ({
    ...pointOf(reading),
    describe: () => ({
      value: describeReading(reading.value, unit),
      details: [
        `${formatTime(reading.takenAt, person.timezone)} · ${RANGE_LABELS[rangeOf(reading.value.mgdl)]}`,
      ],
    }),
  }));

  return (
    <Card
      title="Glucose"
      accessory={<Tag label={glucose.sensor ? `${headline} in range` : headline} />}
    >
      <Plot
        drawing={dayDrawing(detail, person, theme)}
        summary={`Day chart. ${summariseGlucose(glucose, unit)}`}
        stops={stops}
        height={CHART_HEIGHT}
        roomBelow={lanes.length * LANE_HEIGHT}
      >
        {(frame) => <Marks lanes={lanes} frame={frame} />}
      </Plot>
      <Text aria-hidden variant="small" tone="neutral" isCentered>
        Touch the chart to read a value.
      </Text>
      <FigureRow figures={spreadFigures(glucose, unit)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignItems: 'center', marginLeft: -MARK_SIZE / 2 },
  rule: { position: 'absolute', width: sizes.line, opacity: 2 * opacities.band },
});
