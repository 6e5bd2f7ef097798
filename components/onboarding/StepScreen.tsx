import { createContext, use, useEffect, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

export const StepCount = createContext({ step: 0, count: 1 });

interface StepScreenProps {
  title: string;
  text: string;
  footer: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

export function StepScreen({ title, text, footer, onBack, children }: StepScreenProps): ReactNode {
  const styles = useStyles();
  const { step, count } = use(StepCount);

  useEffect(() => {
    const androidBack = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== undefined;
    });
    return () => androidBack.remove();
  }, [onBack]);

  const dots = (
    <Row
      gap="xs"
      accessible
      aria-label={`Step ${step + 1} of ${count}`}
      style={onBack && styles.inset}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index <= step && styles.reached]} />
      ))}
    </Row>
  );

  return (
    <Screen
      title=""
      leave={onBack ? 'back' : 'none'}
      onLeave={onBack}
      accessory={dots}
      footer={footer}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="neutral">{text}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  inset: { paddingRight: space.sm + space.xs },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: tones.accent.strong },
}));
