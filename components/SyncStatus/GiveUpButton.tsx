import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { EntryRecord } from '@/models/entry';

interface Props {
  record: EntryRecord;
  onConfirm(): Promise<void>;
  style?: ViewStyle;
}

export function GiveUpButton({ record, onConfirm, style }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Give up"
        variant="dangerOutline"
        compact
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && (
        <ConfirmSheet
          title="Give up this change?"
          message={
            record.server
              ? 'What you changed is removed from this phone, and the server’s version stays.'
              : 'This entry is only on this phone, and will be removed for good.'
          }
          confirmLabel="Give up change"
          destructive
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
