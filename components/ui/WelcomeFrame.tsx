import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/context/ThemeContext';
import { COLUMN, RADIUS, SIZE, SPACE } from '@/styles/layout';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';

const MARK = require('@/assets/icon.png') as number;
const SHORT_WINDOW = 700;

interface Props {
  subtitle: string;
  /** Shrinks the mark, to leave room for more below. */
  compact?: boolean;
  onBack?(): void;
  /** Goes in the card. */
  children: ReactNode;
  below?: ReactNode;
}

/** The mark, the name and one card: the frame of every screen that comes before a profile. */
export function WelcomeFrame({ subtitle, compact, onBack, children, below }: Props): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const short = useWindowDimensions().height < SHORT_WINDOW || compact;
  // Not so when a banner is above it.
  const underStatusBar = top > 0;
  return (
    <Screen>
      {underStatusBar && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}
      >
        <View style={[styles.panel, short && styles.shortPanel]}>
          <View aria-hidden>
            <Image source={MARK} style={[styles.mark, short && styles.smallMark]} />
          </View>
          <Text role="heading" variant="display" centred>
            Gaugebook
          </Text>
          <Text color="secondary" centred>
            {subtitle}
          </Text>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            </View>
          )}
        </View>
        <View style={styles.column}>
          <Card style={styles.card}>{children}</Card>
          {below}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  statusBar: { backgroundColor: colors.panel },
  panel: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SIZE.control,
    paddingBottom: RADIUS.panel + SPACE.xxl,
    marginBottom: -RADIUS.panel,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  shortPanel: { paddingTop: SPACE.lg, paddingBottom: RADIUS.panel + SPACE.lg },
  mark: { width: 96, height: 96, marginBottom: SPACE.md, borderRadius: RADIUS.sheet },
  smallMark: {
    width: SIZE.control,
    height: SIZE.control,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  back: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  column: { ...COLUMN, maxWidth: SIZE.narrowColumn, gap: SPACE.lg },
  card: {
    gap: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: RADIUS.header,
    boxShadow: `0 10px 20px ${colors.shadow}`,
  },
}));
