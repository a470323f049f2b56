import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/context/ThemeContext';
import { COLUMN, SPACE } from '@/styles/layout';

import { useKeyboardOverlap } from './useKeyboardOverlap';

/** How far the screen's content has scrolled. */
export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

interface Props {
  children: ReactNode;
  /** A bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: Props): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const keyboard = useKeyboardOverlap();
  const scrollOffset = useSharedValue(0);
  return (
    <View
      style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: keyboard }]}
    >
      <View style={styles.body}>
        <ScrollOffsetContext value={scrollOffset}>{children}</ScrollOffsetContext>
      </View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.md) }]}>
      <View style={styles.footerColumn}>{children}</View>
    </View>
  );
}

/** The readable column, ending clear of the tab bar or the home bar. */
function useScrolling(contentStyle: ScrollViewProps['contentContainerStyle']): ScrollViewProps {
  const offset = use(ScrollOffsetContext);
  const { bottom } = useSafeAreaInsets();
  const clearance = use(TabBarLayoutContext)?.height ?? bottom;
  return {
    contentContainerStyle: [
      COLUMN,
      { gap: SPACE.sm, paddingBottom: clearance + SPACE.xl },
      contentStyle,
    ],
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => offset?.set(nativeEvent.contentOffset.y),
  };
}

export function ScreenScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrolling = useScrolling(contentContainerStyle);
  return <ScrollView {...scrolling} {...rest} />;
}

/** In screens: the default draws ten on each side of the view, and reads on only two from the end. */
const LIST_WINDOW = { windowSize: 5, onEndReachedThreshold: 3 };

export function ScreenList<Item>({
  contentContainerStyle,
  ...rest
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  const scrolling = useScrolling(contentContainerStyle);
  return <FlatList {...LIST_WINDOW} {...scrolling} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, overflow: 'hidden' },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerColumn: { ...COLUMN, gap: SPACE.sm },
}));
