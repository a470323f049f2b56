import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '@/models/problem';
import type { Tone } from '@/styles/colors';
import { SIZE, SPACE } from '@/styles/layout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; busy?: boolean };
}

export function EmptyState({ icon, title, detail, tone, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconBox icon={icon} tone={tone} size={72} />
      <View role={tone === 'danger' ? 'alert' : undefined} style={styles.words}>
        <Text variant="strong" centred>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color="secondary" centred>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="outline" compact />}
    </View>
  );
}

export function ErrorState({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactNode {
  useAnnouncement(problem.message);
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={problem.message}
      detail={problem.detail}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  words: { width: '100%', maxWidth: SIZE.narrowColumn, gap: SPACE.xs },
});
