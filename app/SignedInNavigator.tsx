import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AssetScreen } from '@/components/Asset/AssetScreen';
import { FindAssetScreen } from '@/components/AssetPicker/FindAssetScreen';
import { ConflictScreen } from '@/components/Conflict/ConflictScreen';
import { EntryFormScreen } from '@/components/EntryForm/EntryFormScreen';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { HistoryScreen } from '@/components/History/HistoryScreen';
import { RoundScreen } from '@/components/Round/RoundScreen';
import type { StackRoutes } from '@/components/routes';
import { AddProfileScreen } from '@/components/SignIn/AddProfileScreen';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useTheme } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { PALETTES } from '@/styles/colors';

import { browserHistory } from './browserHistory';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

export function SignedInNavigator(): ReactNode {
  const { scheme } = useTheme();
  const { attachments } = useWorkspace();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const animation = useReducedMotion() ? 'none' : 'default';

  const reopenInterruptedForm = useAction(async () => {
    const taken = await attachments.takeInterruptedCapture();
    if (!taken) return;
    const { applicationId, entryId, ...interrupted } = taken;
    navigation.navigate('EntryForm', { applicationId, entryId, interrupted });
  }, showProblem);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEMES[scheme]}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      onReady={reopenInterruptedForm.run}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EntryList" component={EntryListScreen} />
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="FindAsset" component={FindAssetScreen} />
        <Stack.Screen name="Asset" component={AssetScreen} />
        <Stack.Screen name="Round" component={RoundScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Conflict" component={ConflictScreen} />
        <Stack.Screen name="AddProfile" component={AddProfileScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
