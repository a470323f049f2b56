import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChangeServerButton } from '@/components/Profiles/ChangeServerButton';
import { ProfileList } from '@/components/Profiles/ProfileList';
import { useProfileSwitch } from '@/components/Profiles/useProfileSwitch';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { WelcomeFrame } from '@/components/ui/WelcomeFrame';
import { useConnection, useProfiles } from '@/context/GaugebookContext';

import { SignInForm } from './SignInForm';

/** Shown while no profile is active, or the active one's session has ended. */
export function SignInScreen(): ReactNode {
  const server = useConnection((state) => state.server);
  const profiles = useProfiles((state) => state.profiles);
  const activeId = useProfiles((state) => state.activeId);
  const [chosenId, setChosenId] = useState(activeId);
  const switching = useProfileSwitch(setChosenId);
  const chosen = profiles.find(({ id }) => id === chosenId);

  return (
    <WelcomeFrame
      subtitle={`Sign in to ${server?.organisation}`}
      compact={profiles.length > 0}
      below={
        <>
          {profiles.length > 0 && (
            <>
              <SectionTitle>On this phone</SectionTitle>
              <ProfileList switching={switching} />
            </>
          )}
          <View>
            <Text variant="caption" color="secondary" centred>
              {server?.baseUrl}
            </Text>
            <ChangeServerButton variant="plain" />
          </View>
        </>
      }
    >
      <SignInForm key={chosen?.id} profile={chosen} />
    </WelcomeFrame>
  );
}
