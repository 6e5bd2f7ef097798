import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { FIGURE_TEXT_SCALE, fonts, radii, sizes, space, typeScale } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';

export interface InputProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  unit?: string;
  /** Large digits, for the one number that a form is about. */
  isFigure?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  fills,
  unit,
  isFigure,
  ...input
}: InputProps): ReactNode {
  const styles = useStyles();
  const { tones, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} fills={fills}>
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.wrong]}>
        <TextInput
          {...input}
          aria-label={label}
          accessibilityHint={error ?? unit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={isFigure ? FIGURE_TEXT_SCALE : undefined}
          placeholderTextColor={tones.neutral.strong}
          cursorColor={tones.accent.strong}
          style={[styles.input, isFigure && styles.figure, input.multiline && styles.multiline]}
        />
        {unit !== undefined && <Text tone="neutral">{unit}</Text>}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  box: {
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radii.md,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.accent.strong },
  wrong: { borderColor: tones.danger.strong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: { fontFamily: fonts.bold, fontSize: typeScale.figure.fontSize },
  multiline: {
    minHeight: sizes.button * 2,
    paddingVertical: space.sm + space.xs,
    textAlignVertical: 'top',
  },
}));
