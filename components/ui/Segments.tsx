import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listOptions, type ChoiceProps } from '@/components/ui/Chips';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

/** Switches between two to four views of one screen. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {listOptions(options).map(([option, label]) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text
            variant="label"
            tone={option === value ? 'accent' : 'neutral'}
            isCentered
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: radii.md,
    backgroundColor: tones.neutral.soft,
  },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radii.md - space.xxs },
  chosen: { backgroundColor: colors.card, boxShadow: colors.shadow },
}));
