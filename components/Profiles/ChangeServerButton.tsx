import { useState, type ReactNode } from 'react';

import { AddressForm } from '@/components/Connect/AddressForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useConnection, useGaugebook, useProfiles } from '@/context/GaugebookContext';

export function ChangeServerButton({ variant }: { variant: 'plain' | 'soft' }): ReactNode {
  const forget = useAction(useGaugebook().connection.forgetServer, showProblem);
  const address = useConnection(({ server }) => server?.baseUrl ?? '');
  const inUse = useProfiles(({ profiles }) => profiles.length > 0);
  const [moving, setMoving] = useState(false);
  const close = (): void => setMoving(false);

  return (
    <>
      <Button
        label="Change server"
        variant={variant}
        compact
        onPress={inUse ? () => setMoving(true) : forget.run}
      />
      {moving && (
        <Sheet title="Change server" onClose={close}>
          <Text color="secondary" centred>
            To use a different server, sign everyone out first. If this one has only moved, enter
            its new address.
          </Text>
          <AddressForm initialAddress={address} onConnected={close} />
          <Button label="Cancel" variant="outline" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
