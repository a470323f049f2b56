import type { ReactNode } from 'react';

import type { TabProps } from '@/components/routes';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useActiveProfile, useProfiles } from '@/context/GaugebookContext';

import { ProfileList } from './ProfileList';
import { ProtectionCard } from './ProtectionCard';
import { ServerCard } from './ServerCard';
import { ThemeCard } from './ThemeCard';
import { useProfileSwitch } from './useProfileSwitch';

export function ProfilesScreen({ navigation }: TabProps<'Profiles'>): ReactNode {
  const active = useActiveProfile();
  const count = useProfiles(({ profiles }) => profiles.length);
  const switching = useProfileSwitch((profileId) =>
    navigation.navigate('AddProfile', { profileId }),
  );
  if (!active) return null;

  return (
    <Screen>
      <Header
        title="Profiles"
        subtitle={`${count} on this phone`}
        overlapped
        actions={
          <IconButton
            variant="header"
            icon="user-plus"
            label="Add profile"
            onPress={() => navigation.navigate('AddProfile')}
          />
        }
      />
      <ScreenScroll>
        <ProfileList switching={switching} />
        <SectionTitle>Settings</SectionTitle>
        <ProtectionCard profile={active} />
        <ThemeCard />
        <SectionTitle>Server</SectionTitle>
        <ServerCard profile={active} />
      </ScreenScroll>
    </Screen>
  );
}
