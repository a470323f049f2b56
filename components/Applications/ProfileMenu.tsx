import type { ReactNode } from 'react';

import { ProfileList } from '@/components/Profiles/ProfileList';
import { useProfileSwitch } from '@/components/Profiles/useProfileSwitch';
import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export function ProfileMenu({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useStackNavigation();
  const switching = useProfileSwitch(openSignIn);

  function openSignIn(profileId?: string): void {
    onClose();
    navigation.navigate('AddProfile', { profileId });
  }

  return (
    <Sheet title="Who is using this phone?" onClose={onClose}>
      <ProfileList switching={switching} />
      <Button label="Add profile" icon="user-plus" variant="outline" onPress={openSignIn} />
      <Button label="Close" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
