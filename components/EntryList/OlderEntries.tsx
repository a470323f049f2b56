import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { countOf } from '@/components/ui/format';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConnection } from '@/context/GaugebookContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Application } from '@/models/application';
import { SPACE } from '@/styles/layout';

interface Props {
  application: Application;
  /** False while the phone itself has more to show. It stays mounted to keep its place. */
  offered: boolean;
}

export function OlderEntries({ application, offered }: Props): ReactNode {
  const workspace = useWorkspace();
  const online = useConnection((state) => state.online);
  const [cursor, setCursor] = useState<string | null>('');
  const load = useAction(async (from: string) =>
    setCursor(await workspace.loadOlder(application.id, from)),
  );
  if (!offered) return null;

  const kept = `This phone keeps the last ${countOf(application.keepDays, 'day')}.`;
  const note = online ? kept : `${kept} Older entries need a connection.`;
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="secondary" centred aria-live="polite">
        {cursor === null ? 'The server has nothing older.' : note}
      </Text>
      <ProblemNotice problem={load.problem} />
      {online && cursor !== null && (
        <Button
          label="Load older entries"
          variant="plain"
          compact
          busy={load.busy}
          onPress={() => load.run(cursor)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.xs, paddingTop: SPACE.md } });
