import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SPACE } from '@/styles/layout';

interface Props {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
