import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

import type { FieldProps } from './types';

interface Props extends Pick<FieldProps, 'field' | 'error' | 'readOnly'> {
  /** The value in words, or nothing while the field is empty. */
  text: string | undefined;
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  busy?: boolean;
  /** Shows that a list drops from it. */
  chevron?: boolean;
  onPress?(): void;
  onClear?(): void;
}

/** Looks like an input, for a value that is picked and not typed. */
export function PickerBox({
  field,
  error,
  readOnly,
  text,
  detail,
  placeholder,
  icon,
  busy,
  chevron,
  onPress,
  onClear,
}: Props): ReactNode {
  const { colors } = useTheme();
  const input = useInputStyles();
  const styles = useStyles();
  const clear = text && !field.required ? onClear : undefined;
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        icon && <Icon name={icon} />
      )}
      <View style={styles.words}>
        {text ? (
          <Text variant={detail ? 'strong' : 'body'}>{text}</Text>
        ) : (
          <Text color="secondary">{readOnly ? 'Empty' : placeholder}</Text>
        )}
        {!!detail && (
          <Text variant="caption" color="secondary" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (readOnly) {
    return (
      <View style={[input.box, input.locked]}>
        <View accessible style={styles.content}>
          {content}
        </View>
      </View>
    );
  }
  return (
    <View style={[input.box, !!error && styles.invalid]}>
      <Touchable
        aria-label={[field.label, text || placeholder, detail].filter(Boolean).join(', ')}
        aria-busy={busy}
        accessibilityHint={error ?? field.hint}
        onPress={() => onPress?.()}
        style={[styles.content, clear && styles.beforeClear]}
      >
        {content}
        {chevron && !clear && <Icon name="chevron-down" color="secondary" />}
      </Touchable>
      {clear && <IconButton icon="x" label={`Clear ${field.label}`} onPress={clear} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm - 1,
  },
  beforeClear: { paddingEnd: 0 },
  words: { flex: 1 },
  invalid: { borderColor: colors.danger },
}));
