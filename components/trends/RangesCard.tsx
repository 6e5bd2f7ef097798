import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/trends/charts/Legend';
import { TargetLine } from '@/components/trends/TargetLine';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import {
  describeInRange,
  hasTargets,
  rangeRowsOf,
  TARGETS_NOTE,
} from '@/core/trends/describeRanges';
import type { GlucoseTrend } from '@/core/trends/glucose';

export function RangesCard({ trend, person }: { trend: GlucoseTrend; person: Person }): ReactNode {
  const { ranges } = useTheme();
  const { title, headline, sentence } = describeInRange(trend, person.glucoseUnit);
  const rows = rangeRowsOf(trend, person);
  const parts = rows.filter(({ count }) => count > 0).reverse();

  return (
    <Card title={title}>
      <Column gap="xxs">
        <Text variant={trend.sensor ? 'figure' : 'heading'}>{headline}</Text>
        <Text variant="small" tone="neutral">
          {sentence}
        </Text>
      </Column>
      <Row aria-hidden gap="xxs" style={styles.bar}>
        {parts.map(({ range, count }) => (
          <View
            key={range}
            style={[styles.part, { flex: count, backgroundColor: ranges[range] }]}
          />
        ))}
      </Row>
      {rows.map(({ range, label, limits, amount, target }) => (
        <View key={range} accessible>
          <Row>
            <Swatch color={ranges[range]} />
            <Text variant="label">{label}</Text>
            <Text variant="small" tone="neutral" fills>
              {limits}
            </Text>
            <Text variant="strong">{amount}</Text>
          </Row>
          {target && (
            <View style={styles.target}>
              <TargetLine target={target} />
            </View>
          )}
        </View>
      ))}
      {hasTargets(trend, person) && (
        <Text variant="small" tone="neutral" style={styles.note}>
          {TARGETS_NOTE}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: space.xs, borderRadius: space.xs, overflow: 'hidden' },
  part: { height: space.lg, minWidth: space.xs },
  target: { paddingLeft: sizes.dot + space.sm },
  note: { paddingTop: space.xs },
});
