import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FIGURE_TEXT_SCALE, typeScale, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  /** `neutral` is the grey of secondary text. */
  tone?: ToneName;
  isCentered?: boolean;
  /** Takes the free width of its row, and wraps inside it. */
  fills?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  isCentered,
  fills,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].strong : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? FIGURE_TEXT_SCALE : undefined}
      {...rest}
      style={[
        typeScale[variant],
        { color },
        isCentered && styles.centered,
        fills && styles.fills,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, fills: { flex: 1 } });
