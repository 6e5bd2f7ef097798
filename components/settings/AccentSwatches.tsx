import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listOptions, type ChoiceProps } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { radii, type AccentName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

const ACCENT_LABELS: Record<AccentName, string> = {
  green: 'Green',
  teal: 'Teal',
  blue: 'Blue',
  purple: 'Purple',
  red: 'Red',
  orange: 'Orange',
};

export function AccentSwatches({
  value,
  onChange,
}: Omit<ChoiceProps<AccentName>, 'options'>): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Row role="radiogroup" gap="xs" wraps spreads>
      {listOptions(ACCENT_LABELS).map(([accent, label]) => (
        <Tappable
          key={accent}
          role="radio"
          aria-label={label}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={[styles.swatch, { backgroundColor: tones[accent].strong }]}
        >
          {accent === value && <Icon name="checkmark" color={colors.onStrong} />}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', borderRadius: radii.pill },
});
