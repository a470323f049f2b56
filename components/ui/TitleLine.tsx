import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/styles/layout';

import { Text } from './Text';

/** A card's title, with a tag or a figure at its end. */
export function TitleLine({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  title: { flex: 1 },
  end: { maxWidth: '50%' },
});
