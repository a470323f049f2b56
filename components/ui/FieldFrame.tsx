import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/styles/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldLabels {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
}

interface Props extends FieldLabels {
  /** For an input that shows the label itself, as a checkbox does. */
  labelInside?: boolean;
  children: ReactNode;
}

/** The label and hint above any input, and its error below. */
export function FieldFrame({
  label,
  required,
  hint,
  error,
  labelInside,
  children,
}: Props): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  const hintText = !!hint && (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  );
  return (
    <View style={styles.field}>
      {!labelInside && (
        <View>
          <Text variant="label">{required ? `${label} *` : label}</Text>
          {hintText}
        </View>
      )}
      {children}
      {!!error && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="small" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {labelInside && hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  errorText: { flex: 1 },
});
