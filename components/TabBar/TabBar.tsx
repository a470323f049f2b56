import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TabRoutes } from '@/components/routes';
import type { IconName } from '@/components/ui/Icon';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';

import { Tab } from './Tab';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Applications: 'grid',
  Sync: 'refresh-cw',
  Profiles: 'users',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const reportLayout = use(TabBarLayoutCallbackContext);

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}
    >
      <View style={styles.pill}>
        <BlurView tint={scheme} style={styles.blur}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map(({ key, name }, index) => (
              <Tab
                key={key}
                label={name}
                icon={ICONS[name as keyof TabRoutes]}
                count={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
                selected={index === state.index}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '90%',
    maxWidth: SIZE.narrowColumn,
    borderRadius: RADIUS.tabBar,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  blur: {
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tabs: {
    minHeight: SIZE.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.tabBar,
  },
}));
