import { useLayoutEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * How much of the screen or overlay the keyboard covers. `KeyboardAvoidingView` would miss a
 * keyboard that is open already, as it is from one stop of a round to the next.
 */
export function useKeyboardOverlap(): number {
  const { y, height } = useSafeAreaFrame();
  const [keyboard, setKeyboard] = useState(Keyboard.isVisible() ? Keyboard.metrics() : undefined);

  useLayoutEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent): void => setKeyboard(endCoordinates);
    const hide = (): void => setKeyboard(undefined);
    const gliding =
      (move: typeof show) =>
      (event: KeyboardEvent): void => {
        Keyboard.scheduleLayoutAnimation(event);
        move(event);
      };
    const listeners = [
      // Only iOS says so beforehand.
      Keyboard.addListener('keyboardWillShow', gliding(show)),
      Keyboard.addListener('keyboardWillHide', gliding(hide)),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  if (!keyboard) return 0;
  // Set to cross-fade its transitions, iOS reports the keyboard's top as zero.
  return keyboard.screenY === 0 ? keyboard.height : Math.max(0, y + height - keyboard.screenY);
}
