import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/styles/layout';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.sm } });
