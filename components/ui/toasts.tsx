import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { themedStyles } from '@/context/ThemeContext';
import type { Problem } from '@/models/problem';
import { SECOND } from '@/models/time';
import type { Tone } from '@/styles/colors';
import { SIZE, SPACE } from '@/styles/layout';

import { Card } from './Card';
import { IconBox } from './IconBox';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Message {
  title: string;
  detail?: string;
  tone?: Tone;
}

export function showToast(message: Message): void {
  const seconds = message.tone === 'danger' ? 6 : 2.5;
  Toast.show({ type: 'message', props: message, visibilityTime: seconds * SECOND });
}

export function showProblem({ message, detail }: Problem): void {
  showToast({ title: message, detail, tone: 'danger' });
}

function ToastCard({ title, detail, tone = 'success' }: Message): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card}>
      <IconBox icon={TONE_ICONS[tone]} tone={tone} size={42} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const config: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<Message>) =>
    isVisible && <ToastCard {...props} />,
};

/** Taps pass through a toast, so that it never holds up the buttons under it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 160;
  return (
    <View style={styles.host}>
      <Toast
        type="message"
        config={config}
        swipeable={false}
        topOffset={top + SPACE.sm}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  card: {
    width: '92%',
    maxWidth: SIZE.narrowColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  words: { flex: 1 },
}));
