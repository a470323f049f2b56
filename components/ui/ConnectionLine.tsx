import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLastSync } from '@/context/useLastSync';
import { SPACE } from '@/styles/layout';

import { ConnectionBadge } from './ConnectionBadge';
import { formatAgo } from './format';
import { HeaderText } from './Header';

/** A header's second row: the connection, and how fresh the phone's data is. */
export function ConnectionLine({ now }: { now: number }): ReactNode {
  const lastSync = useLastSync();
  return (
    <View style={styles.line}>
      <ConnectionBadge />
      {!!lastSync && <HeaderText variant="small">Last sync {formatAgo(lastSync, now)}</HeaderText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
