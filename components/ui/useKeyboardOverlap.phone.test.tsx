import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { useKeyboardOverlap } from './useKeyboardOverlap';

const UNDER_A_BANNER = { x: 0, y: 100, width: 390, height: 700 };

function openScreen() {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <SafeAreaFrameContext value={UNDER_A_BANNER}>{children}</SafeAreaFrameContext>
  );
  return renderHook(useKeyboardOverlap, { wrapper }).result;
}

function report(event: string, endCoordinates?: { screenY: number; height: number }) {
  act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}

test('a screen makes room for the keyboard, whichever of them opens first', () => {
  const before = openScreen();
  report('keyboardDidShow', { screenY: 500, height: 252 });
  const after = openScreen();
  expect([before.current, after.current]).toEqual([300, 300]);

  report('keyboardDidHide');
  expect([before.current, after.current]).toEqual([0, 0]);
});

test('a keyboard reported at the top of the window counts by its height', () => {
  const overlap = openScreen();
  report('keyboardWillShow', { screenY: 0, height: 290 });

  expect(overlap.current).toBe(290);
});
