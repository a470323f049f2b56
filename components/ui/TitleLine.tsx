import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/styles/layout';

import { Text } from './Text';

/** A card's title, with a tag or a figure at its end, or below where both do not fit. */
export function TitleLine({
  title,
  children,
}: {
  title: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="strong">{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xxs,
    paddingBottom: SPACE.xxs,
  },
});
