import { AppState } from 'react-native';
import type { Device } from '../types';

export const watchForeground: Device['watchForeground'] = (listener) => {
  let wasInForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a permission prompt, while the app is still in view.
    const inForeground = state !== 'background';
    if (inForeground === wasInForeground) return;
    wasInForeground = inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
};
