import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ApplicationsScreen } from '@/components/Applications/ApplicationsScreen';
import { ProfilesScreen } from '@/components/Profiles/ProfilesScreen';
import type { TabRoutes } from '@/components/routes';
import { SyncStatusScreen } from '@/components/SyncStatus/SyncStatusScreen';
import { TabBar } from '@/components/TabBar/TabBar';
import { useSync } from '@/context/WorkspaceContext';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const queued = useSync(({ unsent }) => unsent.queued);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Applications" component={ApplicationsScreen} />
      <Tabs.Screen name="Sync" component={SyncStatusScreen} options={{ tabBarBadge: queued }} />
      <Tabs.Screen name="Profiles" component={ProfilesScreen} />
    </Tabs.Navigator>
  );
}
