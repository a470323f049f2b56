import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConnection } from '@/context/GaugebookContext';
import { useQuery } from '@/context/useQuery';
import { useWorkspace } from '@/context/WorkspaceContext';
import { entryById } from '@/db/entries';
import { readFact } from '@/db/facts';
import type { Application, Transition } from '@/models/application';
import { isLicensed, type ConnectionState } from '@/models/appState';
import type { EntryStatus } from '@/models/entry';
import type { ServerEntry } from '@/models/protocol';
import { isOpenState, openTransitions } from '@/models/workflow';
import { SPACE } from '@/styles/layout';

import { ChangedMeanwhile } from './ChangedMeanwhile';
import { Comment } from './Comment';
import { LastComment } from './LastComment';
import { StateTag } from './StateTag';
import { TransitionSheet } from './TransitionSheet';
import type { UnsentComments } from './unsentComments';

interface Props {
  application: Application;
  /** The server's copy whose values are on screen. A transition applies to it alone. */
  shown: ServerEntry;
  /** Whether the form holds typing, which may not be stored yet. */
  edited: boolean;
  comments: UnsentComments;
  /** Opens the form again on the entry as it now is. */
  onReload(): void;
}

const STATUS_BLOCKS: Record<EntryStatus, string | null> = {
  draft: 'Save or discard your changes first.',
  pending: 'Your changes have to sync first.',
  conflict: 'Resolve the conflict first.',
  error: 'Your changes did not sync. Correct them or give them up first.',
  synced: null,
};

function blockOf(connection: ConnectionState, status: EntryStatus): string | null {
  if (!isLicensed(connection)) return 'Changing the state needs a valid licence.';
  return connection.online ? STATUS_BLOCKS[status] : 'Changing the state needs a connection.';
}

function Panel({ application, shown, edited, comments, onReload }: Props): ReactNode {
  const workspace = useWorkspace();
  const [chosen, setChosen] = useState<Transition | null>(null);
  const typed = useStore(comments);
  const { data, problem } = useQuery(
    async (sql) => ({
      entry: await entryById(sql, shown.id),
      groups: await readFact(sql, 'groups'),
    }),
    [shown.id],
  );
  const take = useAction(async ({ key }: Transition, comment: string) => {
    await workspace.transition(shown, key, comment);
    comments.setState({}, true);
    reload();
  });
  const status = edited ? 'draft' : (data?.entry?.status ?? 'synced');
  const block = useConnection((connection) => blockOf(connection, status));

  function cancel({ key }: Transition): void {
    setChosen(null);
    comments.setState({ [key]: undefined });
    take.clearProblem();
  }
  function reload(): void {
    setChosen(null);
    onReload();
  }

  const state = shown.workflowState;
  const transitions = openTransitions(application, state, {
    isAuthor: shown.createdBy.id === workspace.userId,
    groups: data?.groups ?? [],
  });
  const latest = data?.entry?.record.server;
  const changed = latest && latest.opId !== shown.opId && status === 'synced' && !take.busy && (
    <ChangedMeanwhile latest={latest} onShow={reload} />
  );
  const waitsForOthers = data && transitions.length === 0 && isOpenState(application, state);
  const note =
    transitions.length > 0 ? block : waitsForOthers && 'The next step is someone else’s.';

  return (
    <Card style={styles.card}>
      <View style={styles.state}>
        <Text variant="section" color="secondary">
          State
        </Text>
        <StateTag application={application} state={state} />
      </View>
      {shown.version > 1 && <LastComment application={application} shown={shown} />}
      <ProblemNotice problem={problem} />
      {!chosen && changed}
      {!chosen &&
        application.workflow?.transitions.map(({ key, label }) => {
          const text = typed[key];
          return (
            !!text && <Comment key={key} text={text} byline={`Not sent. Kept for “${label}”.`} />
          );
        })}
      {transitions.length > 0 && (
        <ButtonRow>
          {transitions.map((transition, index) => (
            <Button
              key={transition.key}
              label={transition.label}
              variant={index === 0 ? 'primary' : 'outline'}
              disabled={!!block || !!changed}
              onPress={() => setChosen(transition)}
            />
          ))}
        </ButtonRow>
      )}
      {!!note && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
      {chosen && (
        <TransitionSheet
          application={application}
          transition={chosen}
          comment={typed[chosen.key] ?? ''}
          take={take}
          obstacle={changed}
          onComment={(text) => comments.setState({ [chosen.key]: text })}
          onClose={() => cancel(chosen)}
        />
      )}
    </Card>
  );
}

export function WorkflowPanel(props: Props): ReactNode {
  return props.application.workflow && <Panel key={props.shown.opId} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
