import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { formatMoment } from '@/components/ui/format';
import { Notice } from '@/components/ui/Notice';
import { StatusTag } from '@/components/ui/StatusTag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { Touchable } from '@/components/ui/Touchable';
import { ChangedMeanwhile } from '@/components/Workflow/ChangedMeanwhile';
import { StateTag } from '@/components/Workflow/StateTag';
import { useNow } from '@/context/useNow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ListedEntry } from '@/db/entries';
import type { Application } from '@/models/application';
import { compareSides } from '@/models/combine';
import type { ServerEntry } from '@/models/protocol';
import { SPACE } from '@/styles/layout';

import { Comparison } from './Comparison';
import { ConflictChoices, type ChoiceEvents } from './ConflictChoices';

interface Props extends ChoiceEvents {
  entry: ListedEntry;
  application: Application;
  /** The newest server copy that the phone holds. */
  latest: ServerEntry;
}

export function ConflictCard({ entry, application, latest, ...events }: Props): ReactNode {
  const { userId } = useWorkspace();
  const now = useNow();
  // Held, so that a download cannot swap what the user is about to overwrite.
  const [shown, setShown] = useState(latest);
  const { base, saved, draft } = entry.record;
  const rows = compareSides(application, {
    base: base?.values ?? {},
    mine: saved?.values ?? {},
    server: shown.values,
  });
  const change =
    shown.updatedBy.id === userId
      ? 'You changed this on another phone'
      : `${shown.updatedBy.displayName} changed this`;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => events.onOpen()}>
        <TitleLine title={entry.title}>
          <StatusTag status="conflict" />
        </TitleLine>
        <Text variant="caption" color="secondary">
          {change} {formatMoment(shown.updatedAt, now)}
        </Text>
      </Touchable>
      {!!shown.workflowState && (
        <TagRow>
          <StateTag application={application} state={shown.workflowState} />
        </TagRow>
      )}
      {base?.chosen && (
        <Notice
          tone="warning"
          title="It changed again before your choice arrived"
          detail="Nothing was overwritten. Please choose once more."
        />
      )}
      <Comparison entryId={entry.id} rows={rows} />
      <ConflictChoices
        key={shown.opId}
        {...events}
        application={application}
        shown={shown}
        rows={rows}
        hasDraft={draft !== null}
        obstacle={
          latest.opId !== shown.opId && (
            <ChangedMeanwhile latest={latest} onShow={() => setShown(latest)} />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
