import { useState, type ReactNode } from 'react';

import { useStackNavigation } from '@/components/routes';
import { GiveUpSheet } from '@/components/SyncStatus/GiveUpSheet';
import { RetryButton } from '@/components/SyncStatus/RowActions';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefused, type EntryRecord } from '@/models/entry';

import { useOpenForm } from './FormContext';

export function SyncFailure({ record }: { record: EntryRecord }): ReactNode {
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  const { editor } = useOpenForm();
  const [asking, setAsking] = useState(false);

  async function giveUp(): Promise<void> {
    // Or typing that is not stored yet would come back as a draft.
    await editor.flush();
    await workspace.giveUp(record.id);
    navigation.goBack();
  }

  return (
    <Notice tone="danger" title="This entry did not sync" detail={record.queue?.lastError}>
      <ButtonRow>
        <RetryButton entryId={record.id} />
        {isRefused(record) && (
          <Button compact variant="dangerOutline" label="Give up" onPress={() => setAsking(true)} />
        )}
      </ButtonRow>
      {asking && (
        <GiveUpSheet record={record} onConfirm={giveUp} onClose={() => setAsking(false)} />
      )}
    </Notice>
  );
}
