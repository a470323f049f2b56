import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/context/ThemeContext';
import { COLUMN, SPACE } from '@/styles/layout';

interface Props {
  children: ReactNode;
  /** A bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: Props): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  // A banner pushes the screen down from the top of the window.
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.body}>{children}</View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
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
function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const clearance = use(TabBarLayoutContext)?.height ?? bottom;
  return { ...COLUMN, gap: SPACE.sm, paddingBottom: clearance + SPACE.xl };
}

export function ScreenScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const content = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[content, contentContainerStyle]}
    />
  );
}

export function ScreenList<Item>({
  contentContainerStyle,
  ...rest
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  const content = useContentStyle();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[content, contentContainerStyle]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerColumn: { ...COLUMN, gap: SPACE.sm },
}));
