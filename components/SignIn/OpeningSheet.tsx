import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { formatCount, percentOf } from '@/components/ui/format';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SheetPanel } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useActiveProfile, useGaugebook, useProfiles } from '@/context/GaugebookContext';
import { SPACE } from '@/styles/layout';

/** The download before a sign-in or a switch. Not a modal, since it may follow one at once. */
export function OpeningSheet(): ReactNode {
  const { accounts } = useGaugebook();
  const opening = useProfiles((state) => state.opening);
  const active = useActiveProfile();
  if (!opening) return null;

  const { displayName, done, total } = opening;
  const switching = !!active && active.displayName !== displayName;
  const title = `${switching ? 'Switching to' : 'Signing in as'} ${displayName}`;
  const percent = percentOf(done, total ?? 0);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
      <SheetPanel title={title} firm onClose={accounts.cancel}>
        <View style={styles.progress}>
          <Text variant="small" color="secondary" style={styles.fill}>
            {total === null
              ? 'Downloading forms'
              : `Downloading assets: ${formatCount(done)} of ${formatCount(total)}`}
          </Text>
          <Text variant="strong">{percent}%</Text>
        </View>
        <ProgressBar label="Download" percent={percent} />
        <Text variant="small" color="secondary" centred style={styles.note}>
          {switching
            ? `${active.displayName} stays active until this finishes.`
            : 'After this, you can work without a signal.'}
        </Text>
        <Button label="Cancel" variant="outline" onPress={accounts.cancel} />
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  note: { marginVertical: SPACE.xs },
});
