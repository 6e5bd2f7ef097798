import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

/** Each choice with its label, in the order shown. */
export type Options<Value extends string> = Partial<Record<Value, string>>;

export function listOptions<Value extends string>(options: Options<Value>): [Value, string][] {
  return Object.entries(options) as [Value, string][];
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  onPress: () => void;
}

function Chip({ label, role, isChosen, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  function choose(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={choose}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {role === 'checkbox' && isChosen && (
        <Icon name="checkmark" tone="accent" size={sizes.smallIcon} />
      )}
      <Text variant="label" tone={isChosen ? 'accent' : undefined}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface ChoiceProps<Value extends string> {
  options: Options<Value>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of several. With `scrolls` they stay on one line, which runs to the screen's edges. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }): ReactNode {
  const styles = useStyles();
  const chips = listOptions(options).map(([option, label]) => (
    <Chip
      key={option}
      role="radio"
      label={label}
      isChosen={option === value}
      onPress={() => onChange(option)}
    />
  ));
  if (!scrolls) {
    return (
      <Row role="radiogroup" wraps>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

interface MultiChipsProps<Value extends string> {
  options: Options<Value>;
  value: Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChips<Value extends string>({
  options,
  value,
  onChange,
}: MultiChipsProps<Value>): ReactNode {
  function toggle(option: Value): void {
    onChange(
      value.includes(option) ? value.filter((chosen) => chosen !== option) : [...value, option],
    );
  }
  return (
    <Row wraps>
      {listOptions(options).map(([option, label]) => (
        <Chip
          key={option}
          role="checkbox"
          label={label}
          isChosen={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.accent.strong, backgroundColor: tones.accent.soft },
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  stripContent: { gap: space.sm, paddingHorizontal: space.md },
}));
