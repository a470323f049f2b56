import type { ReactNode } from 'react';

import type { StackProps } from '@/components/routes';
import { WelcomeFrame } from '@/components/ui/WelcomeFrame';
import { useConnection, useGaugebook, useProfiles } from '@/context/GaugebookContext';
import { useWorkspace } from '@/context/WorkspaceContext';

import { SignInForm } from './SignInForm';

export function AddProfileScreen({ navigation, route }: StackProps<'AddProfile'>): ReactNode {
  const { stores } = useGaugebook();
  const { profileId } = useWorkspace();
  const organisation = useConnection(({ server }) => server?.organisation);
  const chosen = useProfiles(({ profiles }) =>
    profiles.find(({ id }) => id === route.params?.profileId),
  );

  function leave(): void {
    // Anyone else has been given a navigator of their own by now.
    if (stores.profiles.getState().activeId === profileId)
      navigation.popTo('Tabs', { screen: 'Applications' });
  }

  return (
    <WelcomeFrame subtitle={`Sign in to ${organisation}`} compact onBack={navigation.goBack}>
      <SignInForm profile={chosen} onSignedIn={leave} />
    </WelcomeFrame>
  );
}
