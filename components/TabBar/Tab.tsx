import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

const HIGHEST_COUNT = 99;

interface Props {
  label: string;
  icon: IconName;
  count: number;
  selected: boolean;
  onPress(): void;
}

export function Tab({ label, icon, count, selected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const ink = selected ? 'accent' : 'secondary';

  return (
    <Touchable
      // iOS has no trait for a tab, and would not say that it can be pressed.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={selected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.9))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.tab}
    >
      <Animated.View style={[styles.content, spring]}>
        <Icon name={icon} size={24} color={ink} />
        <Text
          variant="tag"
          color={ink}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {label}
        </Text>
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="tag" color="onBrand" centred maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count}
            </Text>
          </View>
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: { flexGrow: 1, minWidth: '30%', justifyContent: 'center', borderRadius: RADIUS.tabBar },
  content: { alignItems: 'center', gap: SPACE.xs },
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    left: '50%',
    minWidth: 18,
    marginLeft: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.badge,
  },
}));
