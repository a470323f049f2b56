import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { valueText } from '@/components/ui/valueText';
import { themedStyles } from '@/context/ThemeContext';
import type { FieldChange } from '@/models/history';
import { RADIUS, SPACE } from '@/styles/layout';

interface Props {
  change: FieldChange;
  /** In a new entry there is no earlier value to show. */
  isFirstValue: boolean;
}

export function FieldChangeLine({ change: { field, from, to }, isFirstValue }: Props): ReactNode {
  const styles = useStyles();
  const before = valueText(field, from);
  const after = valueText(field, to);
  const spoken = isFirstValue ? after : `from ${before} to ${after}`;
  return (
    <View accessible role="group" aria-label={`${field.label}: ${spoken}`} style={styles.change}>
      <Text variant="label">{field.label}</Text>
      {isFirstValue ? (
        <Text variant="small">{after}</Text>
      ) : (
        <View style={styles.values}>
          <Text variant="small" color="secondary" style={styles.value}>
            {before}
          </Text>
          <View style={styles.outcome}>
            <Icon name="arrow-right" size={16} color="secondary" />
            <Text variant="small" style={[styles.value, styles.after]}>
              {after}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  change: { gap: SPACE.xxs },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  outcome: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  value: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.iconBox,
  },
  after: { backgroundColor: colors.successTint },
}));
