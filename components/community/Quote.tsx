import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

interface QuoteProps {
  text: string;
  /** Whose words they are. */
  source?: string;
  tone?: ToneName;
  lines?: number;
}

export function Quote({ text, source, tone, lines }: QuoteProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Column
      gap="xxs"
      style={[styles.quote, { borderLeftColor: tone ? tones[tone].strong : colors.outline }]}
    >
      {source !== undefined && (
        <Text variant="label" tone={tone ?? 'neutral'}>
          {source}
        </Text>
      )}
      <Text numberOfLines={lines}>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: space.xxs, paddingLeft: space.sm + space.xs },
});
