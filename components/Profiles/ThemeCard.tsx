import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showProblem } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useTheme, type ThemeChoice } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

const THEMES: { value: ThemeChoice; label: string; icon: IconName }[] = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function ThemeCard(): ReactNode {
  const { choice, choose } = useTheme();
  const change = useAction(choose, showProblem);
  return (
    <Card style={styles.card}>
      <Text variant="strong">Theme</Text>
      <View role="radiogroup" aria-label="Theme" style={styles.choices}>
        {THEMES.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            selected={value === choice}
            onPress={() => change.run(value)}
            style={styles.choice}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: { flexGrow: 1, flexDirection: 'column', gap: SPACE.xs, minWidth: 78 },
});
