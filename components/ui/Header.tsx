import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SIZE, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LONG_TITLE = 16;

interface BandProps {
  /** Lets the card that follows ride up over the header's lower edge. */
  overlapped?: boolean;
  children?: ReactNode;
}

export function HeaderBand({ overlapped, children }: BandProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Gradient
      style={[styles.band, { paddingTop: top + SPACE.lg }, overlapped && styles.overlapped]}
    >
      <View style={styles.column}>{children}</View>
    </Gradient>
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
  overlapped,
  children,
}: Props): ReactNode {
  return (
    <HeaderBand overlapped={overlapped}>
      <View style={styles.row}>
        {onBack && <IconButton variant="header" icon="arrow-left" label="Back" onPress={onBack} />}
        {onClose && <IconButton variant="header" icon="x" label="Close" onPress={onClose} />}
        <View style={styles.words}>
          <HeaderText role="heading" variant={title.length > LONG_TITLE ? 'heading' : 'title'}>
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
  band: {
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  overlapped: { paddingBottom: SPACE.lg + SIZE.headerOverlap, marginBottom: -SIZE.headerOverlap },
  column: { ...COLUMN, gap: SPACE.md },
  row: { minHeight: SIZE.control, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flexShrink: 1 },
  words: { flex: 1 },
});
