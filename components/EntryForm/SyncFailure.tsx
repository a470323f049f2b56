import { useState, type ReactNode } from 'react';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useWorkspace } from '@/context/WorkspaceContext';
import { isRefused, type EntryRecord } from '@/models/entry';

import { useOpenForm } from './FormContext';

export function SyncFailure({ record }: { record: EntryRecord }): ReactNode {
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  const { editor } = useOpenForm();
  const [asking, setAsking] = useState(false);
  const retry = useAction(() => workspace.retry(record.id), showProblem);

  async function giveUp(): Promise<void> {
    // Or typing that is not stored yet would come back as a draft.
    await editor.flush();
    await workspace.giveUp(record.id);
    navigation.goBack();
  }

  return (
    <Notice
      tone="danger"
      title={isRefused(record) ? 'The server refused this change' : 'This entry could not be sent'}
      detail={record.queue?.lastError}
    >
      <ButtonRow>
        <Button compact variant="soft" label="Retry" busy={retry.busy} onPress={retry.run} />
        {isRefused(record) && (
          <Button
            compact
            variant="dangerOutline"
            label="Give up change"
            onPress={() => setAsking(true)}
          />
        )}
      </ButtonRow>
      {asking && (
        <ConfirmSheet
          destructive
          title="Give up this change?"
          message={
            record.server
              ? "The entry goes back to the server's copy."
              : 'The server never took this entry, so it will be gone for good.'
          }
          confirmLabel="Give up"
          onConfirm={giveUp}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
