import { use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SIZE, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { ScrollOffsetContext } from './Screen';
import { Text } from './Text';

const LONG_TITLE = 16;
const NARROW_WINDOW = 360;

interface BandProps {
  /** Lets the card that follows ride up over the header's lower edge. */
  overlapped?: boolean;
  /** Says that this card stays in place while the list below it scrolls. */
  pinned?: boolean;
  children?: ReactNode;
}

export function HeaderBand({ overlapped, pinned, children }: BandProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const scrollOffset = use(ScrollOffsetContext);
  // The edge draws back as the card scrolls away, or the page's text would pass over the gradient.
  const travel = overlapped && !pinned ? SIZE.headerOverlap : 0;
  const drawnBack = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset?.get() ?? 0, 0, travel) }],
  }));
  return (
    <View style={[styles.band, { paddingTop: top + SPACE.lg }, overlapped && styles.overlapped]}>
      <Animated.View style={[StyleSheet.absoluteFill, drawnBack]}>
        <Gradient style={styles.gradient} />
      </Animated.View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function HeaderText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      color="onBrand"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.text}
      {...props}
    />
  );
}

interface Props extends BandProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  onClose?(): void;
  /** At the end of the title's row. Children go below it. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  children,
  ...band
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cramped = title.length > LONG_TITLE || width / fontScale < NARROW_WINDOW;
  return (
    <HeaderBand {...band}>
      <View style={styles.row}>
        {onBack && <IconButton variant="header" icon="arrow-left" label="Back" onPress={onBack} />}
        {onClose && <IconButton variant="header" icon="x" label="Close" onPress={onClose} />}
        <View style={styles.words}>
          <HeaderText role="heading" variant={cramped ? 'heading' : 'title'}>
            {title}
          </HeaderText>
          {!!subtitle && <HeaderText variant="small">{subtitle}</HeaderText>}
        </View>
        {actions}
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: SPACE.lg },
  gradient: {
    flex: 1,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  overlapped: { paddingBottom: SPACE.lg + SIZE.headerOverlap, marginBottom: -SIZE.headerOverlap },
  column: { ...COLUMN, gap: SPACE.md },
  row: { minHeight: SIZE.control, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flexShrink: 1 },
  words: { flex: 1 },
});
