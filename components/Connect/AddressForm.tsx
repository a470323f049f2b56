import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';

interface Props {
  initialAddress: string;
  onConnected?(): void;
}

export function AddressForm({ initialAddress, onConnected }: Props): ReactNode {
  const { connection } = useGaugebook();
  const [address, setAddress] = useState(initialAddress);
  const connect = useAction(async () => {
    await connection.connect(address);
    onConnected?.();
  });

  return (
    <>
      <TextField
        label="Server address"
        placeholder="forms.plant.example"
        value={address}
        onChangeText={(text) => {
          setAddress(text);
          connect.clearProblem();
        }}
        onSubmitEditing={() => connect.run()}
        tone={connect.problem ? 'danger' : undefined}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ProblemNotice problem={connect.problem} />
      <Button label="Connect" busy={connect.busy} onPress={connect.run} />
    </>
  );
}
