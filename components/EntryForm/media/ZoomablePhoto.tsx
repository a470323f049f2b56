import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Photo } from './Photo';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** Pinch or double-tap to read a nameplate, and drag to move about. */
export function ZoomablePhoto({ uri, name }: { uri: string; name: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const transform = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function move(factor: number, right: number, down: number): void {
    'worklet';
    const before = view.get();
    const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM);
    const slack = (zoom - 1) / 2;
    view.set({
      zoom,
      x: clamp((before.x * zoom) / before.zoom + right, -slack * width, slack * width),
      y: clamp((before.y * zoom) / before.zoom + down, -slack * height, slack * height),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() => move(view.get().zoom > 1 ? 0 : TAP_ZOOM, 0, 0)),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>
          <Photo uri={uri} name={name} fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
