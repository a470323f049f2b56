import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useConnection } from '@/context/GaugebookContext';
import { isLicensed } from '@/models/appState';
import { workflowStateOf } from '@/models/workflow';
import type { EntryEditor } from '@/services/entryEditor';

import { EntryState } from './EntryState';
import { FieldList } from './FieldList';
import { useOpenForm } from './FormContext';
import { FormFooter } from './FormFooter';
import { FormHeader } from './FormHeader';
import { LeaveGuard } from './LeaveGuard';
import { ReadingsProvider } from './ReadingsContext';
import type { Reopening } from './useFormOpening';

function whyReadOnly(
  { application, record, editable, isNew }: EntryEditor,
  licensed: boolean,
): string | null {
  if (!licensed) return 'Nothing can be changed until the licence is renewed.';
  if (editable) return null;
  const state = workflowStateOf(application, record.server?.workflowState ?? null);
  if (state?.locked) return `An entry cannot be changed once it is ${state.label}.`;
  return `Your account may not ${isNew ? 'create' : 'edit'} entries in ${application.name}.`;
}

export function EntryForm(reopening: Reopening): ReactNode {
  const { editor, updatedBy } = useOpenForm();
  const lock = whyReadOnly(editor, useConnection(isLicensed));
  return (
    <Screen footer={!lock && <FormFooter />}>
      <FormHeader />
      <ReadingsProvider>
        <FieldList readOnly={lock !== null}>
          {!!updatedBy && (
            <Notice
              tone="warning"
              icon="refresh-cw"
              title={`${updatedBy} has just changed this entry`}
              detail="These are the latest values."
            />
          )}
          {!editor.isNew && <EntryState {...reopening} />}
          {!!lock && <Notice icon="lock" title="Read-only" detail={lock} />}
        </FieldList>
      </ReadingsProvider>
      <LeaveGuard />
    </Screen>
  );
}
