import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SPACE } from '@/styles/layout';

import { Card } from './Card';

/** Most reads end sooner, and would only be slowed by an animation's frames. */
const STILL_FOR_MS = 600;

/** Stands where cards will be once they are read. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const start = (): void =>
      opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    const timer = setTimeout(start, STILL_FOR_MS);
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: SPACE.sm },
  lines: { gap: SPACE.md },
  line: { height: SPACE.lg, borderRadius: RADIUS.tag, backgroundColor: colors.border },
}));
