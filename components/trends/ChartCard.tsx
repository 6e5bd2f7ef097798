import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { fonts, sizes, typeScale } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

export interface ChartFrame {
  width: number;
  height: number;
  theme: CartesianChartTheme;
}

interface ChartCardProps {
  title: string;
  accessory?: ReactNode;
  figures: Record<string, string>;
  children: (frame: ChartFrame) => ReactNode;
}

export function ChartCard({ title, accessory, figures, children }: ChartCardProps): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const theme: CartesianChartTheme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: tones.neutral.strong,
    typography: { fontFamily: fonts.regular, axisLabelSize: typeScale.tiny.fontSize },
  };
  return (
    <Card title={title} accessory={accessory}>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: sizes.chart }}
      >
        {width > 0 && children({ width, height: sizes.chart, theme })}
      </View>
      <Row isTopAligned>
        {Object.entries(figures).map(([label, figure]) => (
          <Column key={label} accessible gap="xxs" fills isCentered>
            <Text variant="small" tone="neutral" isCentered>
              {label}
            </Text>
            <Text variant="strong" isCentered>
              {figure}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
