import { use, useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { CoveredContext } from '@/context/CoveredContext';

interface Props {
  /** What lies on top, if anything. */
  by: ReactNode;
  /** Takes Android's back button from the covered screens. */
  onBack(): void;
  children: ReactNode;
}

/** Keeps its children mounted under a layer, but out of reach of touch, keys and screen readers. */
export function Cover({ by, onBack, children }: Props): ReactNode {
  const covered = Boolean(by);
  const coveredFromAbove = use(CoveredContext);
  // `inert` is the browser's, and so missing from React Native's types.
  const outOfReach = { 'aria-hidden': covered, inert: covered };

  useEffect(() => {
    if (!covered) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [covered, onBack]);

  return (
    <View style={styles.fill}>
      <View {...outOfReach} collapsable={false} style={styles.fill}>
        <CoveredContext value={covered || coveredFromAbove}>{children}</CoveredContext>
      </View>
      {covered && <View style={StyleSheet.absoluteFill}>{by}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
