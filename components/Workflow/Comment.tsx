import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SPACE } from '@/styles/layout';

export function Comment({ text, byline }: { text: string; byline?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.comment}>
      <View style={styles.icon}>
        <Icon name="message-square" size={16} color="secondary" />
      </View>
      <View style={styles.words}>
        <Text>{text}</Text>
        {!!byline && (
          <Text variant="caption" color="secondary">
            {byline}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  comment: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.box,
    backgroundColor: colors.iconBox,
  },
  icon: { paddingTop: SPACE.xs },
  words: { flex: 1, gap: SPACE.xs },
}));
