import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAgo } from '@/components/ui/format';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/useNow';
import type { FieldDef } from '@/models/application';
import { withUnit } from '@/models/fieldRules';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import { SPACE } from '@/styles/layout';

import { useEarlierReadings } from '../ReadingsContext';
import { Trend } from './Trend';

interface Props {
  field: FieldDef;
  current: number | undefined;
}

export function LastReading({ field, current }: Props): ReactNode {
  const now = useNow();
  const earlier = useEarlierReadings(field.key);
  const [last] = earlier;
  if (!last) return null;
  const values = earlier.map(({ value }) => value).reverse();
  return (
    <View style={styles.row}>
      <Text variant="small" color="secondary" style={styles.words}>
        Last:{' '}
        <Text variant="label" color="secondary">
          {withUnit(last.value, field, LOCAL_DECIMAL_MARK)}
        </Text>
        , {formatAgo(last.at, now)}
      </Text>
      <Trend field={field} values={current === undefined ? values : [...values, current]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
