import { useRef, useState } from 'react';

import { useStackNavigation } from '@/components/routes';
import { useAction } from '@/components/ui/useAction';
import { useSettled } from '@/components/ui/useSettled';
import { useGaugebook } from '@/context/GaugebookContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { savedValuesOf } from '@/models/entry';
import { assetOf } from '@/models/form';
import type { Problem } from '@/models/problem';

import { isTouched, useOpenForm } from './FormContext';
import { readEarlierReadings } from './ReadingsContext';
import { findSlip, type Slip } from './slips';
import { useRound } from './useRound';

interface Saving {
  save(): void;
  saveDraft(): void;
  skip(reason: string): void;
  /** The question that Save is waiting on. */
  slip: Slip | null;
  answerSlip(value: number): void;
  dismissSlip(): void;
  problem: Problem | null;
}

/** The ways to finish a form. Only one runs at a time, and none after one has succeeded. */
export function useSaving(): Saving {
  const navigation = useStackNavigation();
  const { device } = useGaugebook();
  const { db } = useWorkspace();
  const { editor, spotlight } = useOpenForm();
  const { application, form } = editor;
  const round = useRound();
  const [slip, setSlip] = useState<Slip | null>(null);
  const accepted = useRef({ ...savedValuesOf(editor.record) });
  const finished = useRef(false);
  const justOpened = useSettled(false, true);

  const action = useAction(
    async (step: () => Promise<void>) => {
      if (!finished.current) await step();
    },
    () => device.vibrate('error'),
  );

  // The rest of a double tap on the last form, or on New entry, lands on this one.
  const isStrayTap = (): boolean => justOpened && (editor.isNew || !!round) && !isTouched(editor);

  function showFirstError(): void {
    const { errors } = form.store.getState();
    const key = application.fieldDefs.find((field) => errors[field.key])?.key;
    if (key) spotlight.setState({ key, action: 'scroll' });
    device.vibrate('error');
  }

  async function finish(saved: boolean): Promise<void> {
    if (!saved) return showFirstError();
    finished.current = true;
    device.vibrate('success');
    // The entry is safe by now, so a round that cannot be read only ends the walk.
    if (round) await round.moveOn().catch(() => navigation.goBack());
    else navigation.goBack();
  }

  async function save(): Promise<void> {
    if (round && isStrayTap()) return;
    const { values, valid } = form.validate();
    if (!valid) return showFirstError();
    if (isStrayTap()) return;
    const readings = await db.read((sql) =>
      readEarlierReadings(sql, editor, assetOf(application, values)?.id),
    );
    const question = findSlip(application.fieldDefs, values, accepted.current, readings);
    setSlip(question);
    if (!question) await finish(await editor.save());
  }

  async function saveDraft(): Promise<void> {
    await editor.saveDraft();
    finished.current = true;
    navigation.goBack();
  }

  async function answerSlip(value: number): Promise<void> {
    if (!slip) return;
    accepted.current[slip.field.key] = value;
    if (value !== slip.typed) form.set(slip.field.key, value);
    await save();
  }

  return {
    save: () => void action.run(save),
    saveDraft: () => void action.run(saveDraft),
    skip: (reason) => void action.run(async () => finish(await editor.skip(reason))),
    slip,
    answerSlip: (value) => void action.run(() => answerSlip(value)),
    dismissSlip: () => setSlip(null),
    problem: action.problem,
  };
}
