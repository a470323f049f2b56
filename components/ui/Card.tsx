import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SPACE } from '@/styles/layout';

import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The tighter form, for one row of a list. */
  dense?: boolean;
  /** Makes the whole card one button, named by the text in it. */
  onPress?(): void;
}

export function Card({ dense, onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, dense && styles.dense, style];
  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...rest} style={cardStyle} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dense: { paddingVertical: SPACE.md, borderRadius: RADIUS.control },
}));
