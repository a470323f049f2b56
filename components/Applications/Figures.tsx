import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/components/ui/format';
import { IconBox } from '@/components/ui/IconBox';
import { Text } from '@/components/ui/Text';
import type { Overview } from '@/db/overview';
import { SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

const FIGURES = [
  { of: 'drafts', filter: 'draft', label: 'Drafts', icon: 'edit-3', tone: 'neutral' },
  { of: 'pending', filter: 'pending', label: 'Pending sync', icon: 'clock', tone: 'warning' },
  { of: 'needsMe', filter: 'needsMe', label: 'Needs you', icon: 'alert-circle', tone: 'conflict' },
] as const;

export function Figures({ overview }: { overview: Overview | undefined }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.row}>
      {FIGURES.map(({ of, filter, label, icon, tone }) => (
        <Card
          key={of}
          dense
          style={styles.figure}
          onPress={() => navigation.navigate('EntryList', { filter })}
        >
          <IconBox icon={icon} size={36} tone={overview?.[of] ? tone : undefined} />
          <Text variant="figure" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {overview ? formatCount(overview[of]) : '–'}
          </Text>
          <Text variant="caption" color="secondary" centred maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {of === 'drafts' && overview?.drafts === 1 ? 'Draft' : label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  figure: { flex: 1, alignItems: 'center', gap: SPACE.xxs, paddingHorizontal: SPACE.xs },
});
