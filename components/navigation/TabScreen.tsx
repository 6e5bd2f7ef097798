import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Sits beside the large title. */
  accessory?: ReactNode;
  children: ReactNode;
  /** A long list under the children. Each row needs a key, and is drawn only when near the view. */
  rows?: ReactElement[];
}

/** The frame of a tab: a large title that gives way to a small bar as the content scrolls. */
export function TabScreen({
  title,
  subtitle,
  accessory,
  children,
  rows = [],
}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const [scrolled] = useState(() => new Animated.Value(0));
  const opacity = scrolled.interpolate({
    inputRange: [space.lg, sizes.header],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  const header = (
    <Column>
      <Row style={styles.largeTitle}>
        <View style={styles.fills}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" tone="neutral">
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </Row>
      {children}
    </Column>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <FlatList
        data={rows}
        renderItem={({ item }) => item}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + sizes.tabBar + space.xl },
        ]}
      />
      <Animated.View aria-hidden style={[styles.bar, { top: insets.top, opacity }]}>
        <Text variant="subheading" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fills: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: space.md },
  largeTitle: { minHeight: sizes.header, marginTop: space.md },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
