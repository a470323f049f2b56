import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { EntryFilter } from '@/db/entries';
import { SIZE, SPACE } from '@/styles/layout';

import type { FilterChoice } from './filters';

interface Props {
  choices: FilterChoice[];
  chosen: EntryFilter | undefined;
  onChoose(filter: EntryFilter | undefined): void;
}

/** One row to swipe on a phone. In a wider window, where there may be only a mouse, it wraps. */
export function FilterChips({ choices, chosen, onChoose }: Props): ReactNode {
  const wide = useWindowDimensions().width > SIZE.narrowColumn;
  const chips = (
    <View role="radiogroup" aria-label="Show" style={[styles.chips, wide && styles.wrapped]}>
      {choices.map(({ filter, label }) => (
        <Chip
          key={label}
          label={label}
          selected={filter === chosen}
          onPress={() => onChoose(filter)}
        />
      ))}
    </View>
  );
  if (wide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toCardEdges}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACE.xs + SPACE.xxs },
  wrapped: { flexWrap: 'wrap' },
  toCardEdges: { marginHorizontal: -SPACE.md },
  inset: { paddingHorizontal: SPACE.md },
});
