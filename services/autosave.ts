import type { Sql } from '@/db/database';
import { isCreated } from '@/models/entry';
import { isUnchanged, withDraft } from '@/models/entryEdits';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import { toProblem } from '@/models/problem';
import type { Clock } from '@/models/time';
import { parseInputs } from '@/models/validation';
import { changedKeys, type Values } from '@/models/values';
import type { WriteEntry } from './entryWriter';
import type { Form } from './formState';
import type { OpenedEntry } from './openEntry';

const AUTOSAVE_DELAY = 300;

export interface Autosave {
  /** Stores any typing that is not stored yet. */
  flush(): Promise<void>;
  /** The same, but a failure shows on the form and is not thrown. */
  flushOrWarn(): Promise<void>;
  /** Stores the draft now. Without `evenIfUntouched`, a form as it opened leaves nothing. */
  store(options: { evenIfUntouched: boolean }, also?: (sql: Sql) => Promise<void>): Promise<void>;
  /** Runs a write that takes the place of the draft, so that no late autosave brings it back. */
  supersede(write: () => Promise<void>): Promise<void>;
}

export function createAutosave(
  opened: OpenedEntry,
  form: Form,
  writeEntry: WriteEntry,
  clock: Clock,
): Autosave {
  let handled: Values | null = opened.values;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let cancelTimer: (() => void) | null = null;

  async function supersede(write: () => Promise<void>): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    handled = form.store.getState().inputs;
    const writing = write();
    lastWrite = writing.catch(() => (handled = null));
    await writing;
    if (form.store.getState().draftProblem) form.store.setState({ draftProblem: null });
  }

  const store: Autosave['store'] = ({ evenIfUntouched }, also) => {
    const now = clock.now();
    const { values } = parseInputs(opened.application, form.store.getState().inputs, {
      now,
      decimalMark: LOCAL_DECIMAL_MARK,
    });
    return supersede(() =>
      writeEntry((record) => {
        const needless = isCreated(record)
          ? isUnchanged(record, values)
          : opened.isNew && !evenIfUntouched && changedKeys(opened.values, values).length === 0;
        return withDraft(record, needless ? null : values, now);
      }, also),
    );
  };

  async function flush(): Promise<void> {
    await lastWrite;
    if (form.store.getState().inputs !== handled) await store({ evenIfUntouched: false });
  }

  function flushOrWarn(): Promise<void> {
    return flush().catch((error: unknown) =>
      form.store.setState({ draftProblem: toProblem(error) }),
    );
  }

  form.store.subscribe(({ inputs }, before) => {
    if (inputs === before.inputs) return;
    // Not put off by further typing, or steady typing would never be stored.
    cancelTimer ??= clock.after(AUTOSAVE_DELAY, () => {
      cancelTimer = null;
      void flushOrWarn();
    });
  });

  return { flush, flushOrWarn, store, supersede };
}
