import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type SpaceName } from '@/constants/theme';

interface GroupProps extends ViewProps {
  gap?: SpaceName;
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({
  gap = 'md',
  fills,
  isCentered,
  style,
  ...rest
}: GroupProps & { isCentered?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap: space[gap] }, fills && styles.fills, isCentered && styles.centered, style]}
    />
  );
}

interface RowProps extends GroupProps {
  wraps?: boolean;
  isTopAligned?: boolean;
  /** Puts the first child at one end and the last at the other. */
  spreads?: boolean;
}

export function Row({
  gap = 'sm',
  fills,
  wraps,
  isTopAligned,
  spreads,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap: space[gap] },
        fills && styles.fills,
        wraps && styles.wraps,
        isTopAligned && styles.top,
        spreads && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fills: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
  centered: { alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
