import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { extremesOf, type GlucoseTrend } from '@/core/trends/glucose';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

export function glucoseFigure(label: string, mgdl: number, unit: GlucoseUnit): Figure {
  return { label, value: glucoseNumber(mgdl, unit), unit };
}

export function spreadFigures(trend: GlucoseTrend, unit: GlucoseUnit): Figure[] {
  if (trend.meanMgdl === null) return [];
  const { lowest, highest } = extremesOf(trend);
  return [
    glucoseFigure('Lowest', lowest, unit),
    glucoseFigure('Average', trend.meanMgdl, unit),
    glucoseFigure('Highest', highest, unit),
  ];
}

export function spokenFigures(figures: Figure[]): string {
  return figures
    .map(({ label, value, unit }) => [label, value, unit].filter(Boolean).join(' '))
    .join(', ');
}

export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" isTopAligned style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <Column key={label} accessible gap="xxs" fills isCentered>
          <Text variant="small" tone="neutral" isCentered>
            {label}
          </Text>
          <Text variant="strong" isCentered>
            {value}
            {unit !== undefined && <Text variant="small" tone="neutral">{` ${unit}`}</Text>}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    marginTop: space.xs,
    paddingTop: space.sm + space.xs,
    borderTopWidth: sizes.line,
    borderTopColor: colors.border,
  },
}));
