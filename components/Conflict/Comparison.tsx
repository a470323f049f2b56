import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { countOf } from '@/components/ui/format';
import { Notice } from '@/components/ui/Notice';
import type { FieldComparison } from '@/models/combine';
import { SPACE } from '@/styles/layout';

import { SideHeadings, SideValues } from './SideBySide';

/** The fields that differ, with those that match folded away below. */
export function Comparison({
  entryId,
  rows,
}: {
  entryId: string;
  rows: FieldComparison[];
}): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const matching = rows.filter((row) => !row.differs).length;
  const shown = rows.filter((row) => row.differs || unfolded);
  return (
    <View style={styles.fields}>
      {matching === rows.length && <Notice title="Both sides hold the same values" />}
      {shown.length > 0 && <SideHeadings />}
      {shown.map((row) => (
        <SideValues key={row.field.key} entryId={entryId} row={row} />
      ))}
      {matching > 0 && (
        <Button
          label={`${unfolded ? 'Hide' : 'Show'} ${countOf(matching, 'matching field')}`}
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          compact
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  fold: { marginVertical: -SPACE.xs },
});
