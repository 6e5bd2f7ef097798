import type { ReactNode } from 'react';
import { fonts, radii, sizes, space, typeScale } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { DateTimeInputProps } from '@/services/DateTimeInput';

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  onChange,
  scheme,
}: DateTimeInputProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: sizes.target,
        padding: `0 ${space.sm + space.xs}px`,
        border: 0,
        borderRadius: radii.md,
        background: tones.neutral.soft,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.regular,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
