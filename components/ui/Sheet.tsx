import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';

import { Overlay } from './Overlay';
import { Text } from './Text';
import { useKeyboardOverlap } from './useKeyboardOverlap';

const SLIDE = { duration: 160 };
const SLIDE_DISTANCE = 80;

export interface SheetProps {
  title: string;
  onClose(): void;
  /** For work in progress: a stray touch outside, or a drag, does not close it. */
  firm?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is mounted. iOS shows one at a time, so change a sheet's content, not the sheet. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

export function SheetPanel({ title, onClose, firm, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardOverlap();
  const drop = useSharedValue(SLIDE_DISTANCE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const drag = Gesture.Pan()
    .enabled(!firm)
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > SLIDE_DISTANCE) onClose();
      drop.set(withTiming(0, SLIDE));
    });

  return (
    <View style={[styles.window, { paddingTop: insets.top + SPACE.xl, paddingBottom: keyboard }]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !firm}
        onResponderRelease={(event) => {
          // Or a browser would click whatever is under the finger once the sheet has gone.
          event.preventDefault();
          onClose();
        }}
      />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.handle} />
            <Text role="heading" variant="heading" centred numberOfLines={3}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.narrowColumn,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  top: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
}));
