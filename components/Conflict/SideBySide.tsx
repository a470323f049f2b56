import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaTiles } from '@/components/EntryForm/media/MediaTiles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { valueText } from '@/components/ui/valueText';
import { themedStyles } from '@/context/ThemeContext';
import type { FieldComparison, Side } from '@/models/combine';
import { mediaIn } from '@/models/media';
import { isEmpty } from '@/models/values';
import { RADIUS, SPACE } from '@/styles/layout';

const SIDES = [
  { side: 'mine', name: 'Mine' },
  { side: 'server', name: 'Server' },
] as const;

export function SideHeadings(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pair}>
      {SIDES.map(({ name }) => (
        <Text key={name} variant="section" color="secondary" style={styles.fill}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/** One field on both sides, tinted where they differ. */
export function SideValues({ entryId, row }: { entryId: string; row: FieldComparison }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={row.field.label} style={styles.field}>
      <Text variant="label">{row.field.label}</Text>
      <View style={styles.pair}>
        {SIDES.map(({ side, name }) => {
          const value = row[side];
          const text = valueText(row.field, value);
          const files = mediaIn({ value });
          const standsOut = row.differs && !isEmpty(value);
          return (
            <View
              key={side}
              accessible={files.length === 0}
              role="group"
              aria-label={`${name}: ${text}`}
              style={[styles.cell, standsOut && styles.differs]}
            >
              <Text color={standsOut ? 'text' : 'secondary'}>{text}</Text>
              {files.length > 0 && (
                <View style={styles.files}>
                  <MediaTiles entryId={entryId} items={files} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface PickerProps {
  row: FieldComparison;
  picked: Side | 'both' | null;
  onPick(side: Side): void;
}

export function SidePicker({ row, picked, onPick }: PickerProps): ReactNode {
  const styles = useStyles();
  const keepsBoth = picked === 'both';
  return (
    <View
      role={keepsBoth ? 'group' : 'radiogroup'}
      aria-label={row.field.label}
      style={styles.pair}
    >
      {SIDES.map(({ side, name }) => {
        const text = valueText(row.field, row[side]);
        const kept = keepsBoth || picked === side;
        const style = [styles.cell, styles.option, kept && styles.kept];
        const content = (
          <>
            <Icon
              name={kept ? 'check-circle' : 'circle'}
              size={18}
              color={kept ? 'success' : 'secondary'}
            />
            <Text variant="small" color={kept ? 'text' : 'secondary'} style={styles.fill}>
              {text}
            </Text>
          </>
        );
        return keepsBoth ? (
          <View key={side} style={style}>
            {content}
          </View>
        ) : (
          <Touchable
            key={side}
            role="radio"
            aria-label={`${name}: ${text}`}
            aria-checked={kept}
            onPress={() => onPick(side)}
            style={style}
          >
            {content}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  pair: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    padding: SPACE.sm + SPACE.xxs,
    borderRadius: RADIUS.box,
    backgroundColor: colors.iconBox,
  },
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingTop: SPACE.sm },
  differs: { backgroundColor: colors.conflictTint },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  kept: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
