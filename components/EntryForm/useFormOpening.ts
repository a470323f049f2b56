import { useCallback, useEffect, useRef, useState } from 'react';

import { createUnsentComments } from '@/components/Workflow/unsentComments';
import { useWorkspace } from '@/context/WorkspaceContext';
import { statusOf } from '@/models/entry';
import { toProblem, type Problem } from '@/models/problem';
import { changedKeys, type Values } from '@/models/values';
import type { EntryEditor } from '@/services/entryEditor';

import type { FormParams, OpenForm } from './FormContext';
import { createSpotlight } from './spotlight';

export interface Reopening {
  /** Opens the entry again as it is now stored, with anything typed kept as its draft. */
  reopen(): Promise<void>;
  reopenIfUntouched(): Promise<void>;
}

interface Opening extends Reopening {
  form: OpenForm | null;
  problem: Problem | null;
  retry(): void;
}

// Whoever leaves a form has stored its draft first, or has agreed to lose it.
function release(editor: EntryEditor): void {
  editor.close().catch(() => undefined);
}

function successor(before: OpenForm | null, editor: EntryEditor, params: FormParams): OpenForm {
  return {
    serial: (before?.serial ?? 0) + 1,
    editor,
    params,
    spotlight: createSpotlight(params.interrupted?.fieldKey),
    comments: before?.editor.entryId === editor.entryId ? before.comments : createUnsentComments(),
  };
}

/** Nobody, where the newer copy is only this user's own save or transition coming back. */
function authorOfNews(stale: EntryEditor, fresh: EntryEditor, userId: string): string | undefined {
  const { server } = fresh.record;
  if (!server || statusOf(fresh.record) !== 'synced') return undefined;
  const isNews =
    server.updatedBy.id !== userId || changedKeys(stale.values, fresh.values).length > 0;
  return isNews ? server.updatedBy.displayName : undefined;
}

/** The last form stays up until the next is ready, so that a round moves on without a blank. */
export function useFormOpening(params: FormParams): Opening {
  const workspace = useWorkspace();
  const [form, setForm] = useState<OpenForm | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    workspace.openEntry(params).then(
      (editor) => {
        if (!wanted) return release(editor);
        setProblem(null);
        setForm((before) => successor(before, editor, params));
      },
      (error: unknown) => {
        if (!wanted) return;
        setProblem(toProblem(error));
        setForm(null);
      },
    );
    return () => {
      wanted = false;
    };
  }, [attempt, params, workspace]);

  const onScreen = useRef<OpenForm | null>(null);
  useEffect(() => {
    if (!form) return;
    onScreen.current = form;
    return () => {
      onScreen.current = null;
      release(form.editor);
    };
  }, [form]);

  const reopenIfUnchanged = useCallback(
    async (since: Values | undefined): Promise<void> => {
      if (!form) return;
      const { editor: stale } = form;
      await stale.flush();
      const target = { ...form.params, entryId: stale.entryId, interrupted: undefined };
      const editor = await workspace.openEntry(target);
      if (onScreen.current !== form || stale.form.store.getState().inputs !== since)
        return release(editor);
      onScreen.current = null;
      const updatedBy = authorOfNews(stale, editor, workspace.userId);
      setForm({ ...successor(form, editor, target), updatedBy });
    },
    [form, workspace],
  );

  return {
    form,
    problem,
    retry: () => setAttempt(attempt + 1),
    reopen: () => reopenIfUnchanged(form?.editor.form.store.getState().inputs),
    reopenIfUntouched: useCallback(
      () => reopenIfUnchanged(form?.editor.values),
      [form, reopenIfUnchanged],
    ),
  };
}
