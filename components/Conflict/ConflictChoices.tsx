import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { useConnection } from '@/context/GaugebookContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Application } from '@/models/application';
import { isLicensed } from '@/models/appState';
import type { FieldComparison } from '@/models/combine';
import type { ServerEntry } from '@/models/protocol';
import type { FieldErrors } from '@/models/validation';
import type { Values } from '@/models/values';
import { SPACE } from '@/styles/layout';

import { CombineSheet } from './CombineSheet';

export interface ChoiceEvents {
  /** Holds the choices back for now. */
  paused?: boolean;
  /** Opens the entry's form. */
  onOpen(): void;
  onChosen(): void;
}

interface Props extends ChoiceEvents {
  application: Application;
  shown: ServerEntry;
  rows: FieldComparison[];
  hasDraft: boolean;
  /** Why `shown` can no longer be decided on, if so. */
  obstacle: ReactNode;
}

export function ConflictChoices({
  application,
  shown,
  rows,
  hasDraft,
  obstacle,
  paused,
  onOpen,
  onChosen,
}: Props): ReactNode {
  const workspace = useWorkspace();
  const licensed = useConnection(isLicensed);
  const [sheet, setSheet] = useState<'combine' | 'dropDraft' | null>(null);
  const choose = useAction((choice: () => Promise<void>) => choice());
  const disabled = paused || choose.busy || !licensed || !!obstacle;

  async function keepMine(): Promise<void> {
    await workspace.keepMine(shown);
    onChosen();
  }
  async function takeServer(): Promise<void> {
    await workspace.takeServer(shown.id);
    onChosen();
  }
  async function combine(values: Values): Promise<FieldErrors | null> {
    const errors = await workspace.combine(shown, application, values);
    if (errors) return errors;
    setSheet(null);
    onChosen();
    return null;
  }
  function correct(): void {
    setSheet(null);
    onOpen();
  }

  const half = { variant: 'outline', disabled, style: styles.half } as const;
  return (
    <View style={styles.choices}>
      {hasDraft && (
        <Notice
          icon="edit-3"
          title="You also have a draft of this entry"
          detail="Take server drops it. The other choices keep it."
        />
      )}
      {!licensed && (
        <Notice title="Choosing needs a valid licence" detail="Both sides are kept until then." />
      )}
      <ProblemNotice problem={choose.problem} />
      <ButtonRow>
        <Button {...half} label="Keep mine" onPress={() => choose.run(keepMine)} />
        <Button
          {...half}
          label="Take server"
          onPress={() => (hasDraft ? setSheet('dropDraft') : choose.run(takeServer))}
        />
      </ButtonRow>
      <Button
        label="Combine"
        icon="git-merge"
        disabled={disabled}
        onPress={() => setSheet('combine')}
      />
      {sheet !== 'combine' && obstacle}
      {sheet === 'combine' && (
        <CombineSheet
          application={application}
          rows={rows}
          obstacle={obstacle}
          onSave={combine}
          onCorrect={correct}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'dropDraft' && (
        <ConfirmSheet
          title="Drop your draft too?"
          message="The server’s values replace your saved changes, and what you typed since."
          confirmLabel="Take server and drop draft"
          destructive
          onConfirm={takeServer}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.sm },
  half: { paddingHorizontal: SPACE.sm },
});
