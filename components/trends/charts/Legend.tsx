import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINE_WIDTH } from '@/components/trends/charts/drawing';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space } from '@/constants/theme';

interface SwatchProps {
  color: string;
  shape?: 'dot' | 'line' | 'area';
  opacity?: number;
}

export interface LegendItem extends SwatchProps {
  label: string;
}

export function Swatch({ color, shape = 'dot', opacity }: SwatchProps): ReactNode {
  return <View style={[styles[shape], { backgroundColor: color, opacity }]} />;
}

export function Legend({ items }: { items: LegendItem[] }): ReactNode {
  return (
    <Row aria-hidden wraps style={styles.legend}>
      {items.map(({ label, ...swatch }) => (
        <Row key={label} gap="xs">
          <Swatch {...swatch} />
          <Text variant="small" tone="neutral">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.sm + space.xs, rowGap: space.xxs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  line: { width: sizes.dot, height: LINE_WIDTH, borderRadius: radii.pill },
  area: { width: sizes.dot, height: sizes.dot, borderRadius: space.xxs },
});
