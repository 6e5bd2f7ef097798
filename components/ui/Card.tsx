import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space, type SpaceName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';

interface CardProps {
  title?: string;
  /** Sits at the end of the title's row. */
  accessory?: ReactNode;
  gap?: SpaceName;
  /** For a card of list rows, which bring their own height. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  accessory,
  gap = 'sm',
  isList,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.cardTop, colors.cardBottom]}
      style={[styles.card, isList ? styles.list : { gap: space[gap] }, style]}
    >
      {title !== undefined && (
        <Row wraps spreads style={isList && styles.listTitle}>
          <Text role="heading" variant="label" tone="neutral">
            {title}
          </Text>
          {accessory ? <Row>{accessory}</Row> : null}
        </Row>
      )}
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: space.md,
    borderRadius: radii.lg,
    borderWidth: sizes.line,
    borderColor: colors.border,
    boxShadow: colors.shadow,
  },
  list: { paddingVertical: space.xs },
  listTitle: { paddingTop: space.sm + space.xs },
}));
