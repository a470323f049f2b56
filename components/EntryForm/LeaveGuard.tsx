import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useStackNavigation } from '@/components/routes';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ProblemNotice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';

import { isTouched, useFormStore, useOpenForm } from './FormContext';

/** Stores the last keystrokes before the form closes, and asks first if that fails. */
export function LeaveGuard(): ReactNode {
  const navigation = useStackNavigation();
  const { editor } = useOpenForm();
  const touched = useFormStore(() => isTouched(editor));
  const [held, setHeld] = useState<NavigationAction | null>(null);

  const leave = useAction(async (action: NavigationAction) => {
    setHeld(action);
    await editor.flush();
    navigation.dispatch(action);
  });
  usePreventRemove(touched, ({ data }) => void leave.run(data.action));

  if (!held || !leave.problem) return null;
  return (
    <ConfirmSheet
      destructive
      title="Leave without saving?"
      message="What you typed could not be stored, and will be lost if you leave now."
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => navigation.dispatch(held)}
      onClose={leave.clearProblem}
    >
      <ProblemNotice problem={leave.problem} />
    </ConfirmSheet>
  );
}
