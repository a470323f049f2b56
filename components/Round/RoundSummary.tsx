import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatPeriod, percentOf } from '@/components/ui/format';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import type { RoundProgress } from '@/db/rounds';
import { SPACE } from '@/styles/layout';

interface Props {
  title: string;
  progress: RoundProgress;
  now: number;
}

export function RoundSummary({ title, progress, now }: Props): ReactNode {
  const { done, counted, stops, period } = progress;
  return (
    <View style={styles.summary}>
      <View>
        <TitleLine title={title}>
          <Text variant="strong" color="accent">
            {counted ? formatCount(done) : '?'} of {formatCount(stops.length)}
          </Text>
        </TitleLine>
        <Text variant="caption" color="secondary">
          From {formatPeriod(period.start, period.end, now)}
        </Text>
      </View>
      <ProgressBar label="Stops done" percent={percentOf(done, stops.length)} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm } });
