import { useState, type ReactNode } from 'react';

import { useStackNavigation } from '@/components/routes';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { isCreated } from '@/models/entry';
import { titleOf } from '@/models/form';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';

import { useOpenForm } from './FormContext';
import { useStopLabel } from './useRound';
import { useStoredRecord } from './useStoredRecord';

function Actions(): ReactNode {
  const navigation = useStackNavigation();
  const { editor } = useOpenForm();
  const stored = useStoredRecord();
  const [asking, setAsking] = useState(false);

  async function discard(): Promise<void> {
    await editor.discardDraft();
    navigation.goBack();
  }

  return (
    <>
      {stored.draft && (
        <IconButton
          variant="header"
          icon="trash-2"
          label="Discard draft"
          onPress={() => setAsking(true)}
        />
      )}
      {stored.server && (
        <IconButton
          variant="header"
          icon="clock"
          label="History"
          onPress={() => navigation.navigate('History', { entryId: editor.entryId })}
        />
      )}
      {asking && (
        <ConfirmSheet
          destructive
          title="Discard this draft?"
          message={
            isCreated(stored)
              ? 'The entry goes back to how it was last saved.'
              : 'Its values, photos and videos will be gone for good.'
          }
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function FormHeader(): ReactNode {
  const navigation = useStackNavigation();
  const { application, record, values } = useOpenForm().editor;
  const stop = useStopLabel();
  return (
    <Header
      title={isCreated(record) ? titleOf(application, values, LOCAL_DECIMAL_MARK) : 'New entry'}
      subtitle={stop ? `${application.name} · ${stop}` : application.name}
      onBack={navigation.goBack}
      actions={<Actions />}
    />
  );
}
