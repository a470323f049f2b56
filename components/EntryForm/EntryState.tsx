import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { formatMoment } from '@/components/ui/format';
import { Notice } from '@/components/ui/Notice';
import { StatusTag } from '@/components/ui/StatusTag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { WorkflowPanel } from '@/components/Workflow/WorkflowPanel';
import { useNow } from '@/context/useNow';
import { statusOf } from '@/models/entry';
import { isSkippedStop } from '@/models/form';
import { toProblem } from '@/models/problem';
import { changedKeys } from '@/models/values';

import { isTouched, useFormStore, useOpenForm } from './FormContext';
import { SkippedStop } from './SkippedStop';
import { SyncFailure } from './SyncFailure';
import type { Reopening } from './useFormOpening';
import { useStoredRecord } from './useStoredRecord';

/** Where an existing entry stands with the server, and the next step if it is stuck. */
export function EntryState({ reopen, reopenIfUntouched }: Reopening): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const { editor, comments } = useOpenForm();
  const stored = useStoredRecord();
  const status = statusOf(stored);
  const edited = useFormStore(({ inputs }) => changedKeys(editor.values, inputs).length > 0);
  const reload = useAction(reopen, showProblem);
  const shown = editor.record.server;

  const outdated = stored.server?.opId !== shown?.opId;
  useEffect(() => {
    if (outdated && !isTouched(editor))
      reopenIfUntouched().catch((error: unknown) => showProblem(toProblem(error)));
  }, [editor, outdated, reopenIfUntouched]);

  return (
    <>
      <TagRow>
        {status && <StatusTag status={status} hasDraft={stored.draft !== null} />}
        <Text variant="caption" color="secondary" style={styles.byline}>
          {shown?.createdBy.displayName ?? 'You'} · {formatMoment(stored.createdAt, now)}
        </Text>
      </TagRow>
      {status === 'error' && <SyncFailure record={stored} />}
      {status === 'conflict' && (
        <Notice
          tone="conflict"
          title="Someone else changed this entry too"
          detail="Your change waits until you choose what to keep."
        >
          <Button
            compact
            label="Resolve conflict"
            onPress={() => navigation.replace('Conflict', { entryId: editor.entryId })}
          />
        </Notice>
      )}
      {isSkippedStop(editor.application, editor.values) && <SkippedStop />}
      {shown && (
        <WorkflowPanel
          application={editor.application}
          shown={shown}
          edited={edited}
          comments={comments}
          onReload={reload.run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ byline: { flexShrink: 1, alignSelf: 'center' } });
