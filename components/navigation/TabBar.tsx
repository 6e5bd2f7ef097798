import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';

const TABS: { route: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { route: 'index', label: 'Today', icon: 'today-outline', activeIcon: 'today' },
  { route: 'trends', label: 'Trends', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  { route: 'coach', label: 'Coach', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  { route: 'community', label: 'Community', icon: 'people-outline', activeIcon: 'people' },
  { route: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

export function TabBar({ state, navigation, insets, descriptors }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const activeRoute = state.routes[state.index]?.name;
  const badges = new Map(
    Object.values(descriptors).map(({ route, options }) => [route.name, options.tabBarBadge]),
  );

  return (
    <View style={[styles.floating, { bottom: insets.bottom + space.sm }]}>
      <BlurView tint={scheme} style={styles.blur}>
        <View role="tablist" style={styles.pill}>
          {TABS.map(({ route, label, icon, activeIcon }) => {
            const isActive = route === activeRoute;
            const tone = isActive ? 'accent' : 'neutral';
            const badge = badges.get(route);
            return (
              <Tappable
                key={route}
                role="tab"
                aria-label={badge ? `${label}, ${badge} unread` : label}
                aria-selected={isActive}
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <View>
                  <Icon name={isActive ? activeIcon : icon} tone={tone} />
                  {badge ? <View style={styles.badge} /> : null}
                </View>
                <Text
                  variant="tiny"
                  tone={tone}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                >
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </BlurView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    borderRadius: radii.pill,
    boxShadow: colors.shadow,
  },
  blur: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: sizes.line,
    borderColor: colors.border,
  },
  pill: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: space.xs,
    backgroundColor: colors.glass,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs },
  badge: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xs,
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: tones.danger.strong,
  },
}));
