import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** A screen has one filled button, for its main action. */
  variant?: 'filled' | 'soft' | 'plain';
  tone?: ToneName;
  icon?: IconName;
  /** For screen readers, when the label alone would not say which one this is. */
  name?: string;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  fills?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  name = label,
  isSmall,
  isBusy,
  isDisabled,
  fills,
}: ButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const { strong, soft } = tones[tone];
  const backgroundColor = { filled: strong, soft, plain: undefined }[variant];
  const color = variant === 'filled' ? colors.onStrong : strong;
  return (
    <Tappable
      aria-label={name}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isSmall && styles.large, fills && styles.fills, { backgroundColor }]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && (
        <Icon name={icon} color={color} size={isSmall ? sizes.smallIcon : sizes.icon} />
      )}
      <Text variant={isSmall ? 'label' : 'strong'} isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: ToneName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconOnly}
    >
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  large: { minHeight: sizes.button },
  fills: { flex: 1 },
  label: { flexShrink: 1 },
  iconOnly: { alignItems: 'center' },
});
