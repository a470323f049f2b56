import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { EntryInApplication } from '@/db/entryApplications';
import { mayEditEntry } from '@/models/entry';
import { SPACE } from '@/styles/layout';

import { GiveUpButton } from './GiveUpButton';

export function RetryButton({ entryId, fills }: { entryId: string; fills?: boolean }): ReactNode {
  const workspace = useWorkspace();
  const retry = useAction(() => workspace.retry(entryId), showProblem);
  return (
    <Button
      label="Retry"
      variant="soft"
      compact
      onPress={retry.run}
      style={fills && styles.button}
    />
  );
}

interface Props extends EntryInApplication {
  onOpen(): void;
}

export function RefusalActions({ entry, application, permission, onOpen }: Props): ReactNode {
  const workspace = useWorkspace();
  const { record } = entry;
  return (
    <View style={styles.buttons}>
      <Button
        label={mayEditEntry(record, application, permission) ? 'Correct' : 'View'}
        variant="outline"
        compact
        onPress={onOpen}
        style={styles.button}
      />
      <RetryButton entryId={entry.id} fills />
      <GiveUpButton
        record={record}
        onConfirm={() => workspace.giveUp(entry.id)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
