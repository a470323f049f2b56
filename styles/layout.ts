import type { ViewStyle } from 'react-native';

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  tag: 6,
  box: 12,
  control: 16,
  card: 20,
  header: 24,
  tabBar: 25,
  sheet: 28,
  panel: 40,
  round: 999,
} as const;

export const SIZE = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  control: 56,
  tabBar: 65,
  headerOverlap: 24,
  column: 680,
  narrowColumn: 480,
} as const;

/** The page's side margins on a phone, and a readable width on anything wider. */
export const COLUMN = {
  width: '100%',
  maxWidth: SIZE.column,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
} satisfies ViewStyle;
