import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { GaugebookContext } from '@/context/GaugebookContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { createGaugebook } from '@/services/gaugebook';
import { createStores } from '@/store/createStores';
import type { Phone } from '@/sync/phone';

import { createLaunch } from './launch';
import { Root } from './Root';

/** Gives the root component. What it runs on outlives it, as Android may rebuild the view at any time. */
export function createApp(platform: Omit<Phone, 'stores'>): ComponentType {
  void preventAutoHideAsync();
  // Off by default in a browser, where the keyboard could then reach the tabs that are out of sight.
  if (Platform.OS === 'web') enableScreens();
  const gaugebook = createGaugebook({ ...platform, stores: createStores() });
  const launch = createLaunch(gaugebook);
  void launch.attempt();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <GaugebookContext value={gaugebook}>
            <ThemeProvider settings={platform.device.settings}>
              <Root launch={launch} />
            </ThemeProvider>
          </GaugebookContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
