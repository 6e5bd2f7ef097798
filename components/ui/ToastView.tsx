import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { useShowToast, useVisibleToast } from '@/context/toasts';

export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useVisibleToast();
  const showToast = useShowToast();
  if (!toast) return null;

  const { text, isError, action } = toast;
  function act(): void {
    showToast(null);
    action?.onPress();
  }

  const bottom = insets.bottom + sizes.tabBar + space.lg;
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        tone={isError ? 'danger' : 'success'}
      />
      <Text fills style={styles.text}>
        {text}
      </Text>
      {action && <Button label={action.label} onPress={act} variant="soft" isSmall />}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.header,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.line,
    borderColor: colors.outline,
    backgroundColor: tones.neutral.soft,
    boxShadow: colors.shadow,
  },
  text: { paddingVertical: space.sm },
}));
