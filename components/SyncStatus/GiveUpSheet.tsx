import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { EntryRecord } from '@/models/entry';

interface Props {
  record: EntryRecord;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function GiveUpSheet({ record, ...sheet }: Props): ReactNode {
  return (
    <ConfirmSheet
      {...sheet}
      title="Give up this change?"
      message={
        record.server
          ? 'What you changed is removed from this phone, and the server’s version stays.'
          : 'This entry is only on this phone, and will be removed for good.'
      }
      confirmLabel="Give up change"
      destructive
    />
  );
}
