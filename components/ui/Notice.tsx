import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { Problem } from '@/models/problem';
import { tintOf, type Tone } from '@/styles/colors';
import { RADIUS, SPACE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  warning: 'alert-triangle',
  success: 'check-circle',
  conflict: 'git-merge',
  danger: 'alert-circle',
};

interface Props {
  title: string;
  detail?: string | null;
  tone?: Tone;
  icon?: IconName;
  /** The next step, such as a button. */
  children?: ReactNode;
}

export function Notice({ title, detail, tone = 'neutral', icon, children }: Props): ReactNode {
  const { colors } = useTheme();
  const urgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(urgent ? title : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[tintOf(tone)] }]}>
      <View role={urgent ? 'alert' : undefined} style={styles.message}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={tone} />
        <View style={styles.words}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color={tone}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

export function ProblemNotice({ problem }: { problem: Problem | null }): ReactNode {
  return problem && <Notice tone="danger" title={problem.message} detail={problem.detail} />;
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.box },
  message: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1, gap: SPACE.xxs },
});
