import type { ReactNode } from 'react';

import { useStackNavigation } from '@/components/routes';
import { GiveUpButton } from '@/components/SyncStatus/GiveUpButton';
import { RetryButton } from '@/components/SyncStatus/RowActions';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefused, type EntryRecord } from '@/models/entry';

import { useOpenForm } from './FormContext';

export function SyncFailure({ record }: { record: EntryRecord }): ReactNode {
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  const { editor } = useOpenForm();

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
        {isRefused(record) && <GiveUpButton record={record} onConfirm={giveUp} />}
      </ButtonRow>
    </Notice>
  );
}
