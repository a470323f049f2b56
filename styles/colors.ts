export type Tone = 'neutral' | 'warning' | 'success' | 'conflict' | 'danger';

/** Both gradients are dark, so what sits on them is the same in either scheme. */
const shared = {
  onBrand: '#FFFFFF',
  headerButton: 'rgba(255, 255, 255, 0.2)',
  headerBadge: 'rgba(0, 0, 0, 0.24)',
  badge: '#B45309',
  banner: '#78350F',
  dangerFill: '#B91C1C',
  /** Behind a photo, a video or the scanner. */
  stage: '#000000',
  clear: 'transparent',
};

const light = {
  ...shared,
  gradientStart: '#2A6E3F',
  gradientEnd: '#2C8033',
  /** For text and icons. */
  accent: '#2A6E3F',
  /** For fills under `onBrand`. */
  brand: '#2A6E3F',
  page: '#F8FAFC',
  panel: '#ECF2EF',
  card: '#FFFFFF',
  iconBox: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#8593A8',
  text: '#1E293B',
  secondary: '#526077',
  tabBar: 'rgba(255, 255, 255, 0.88)',
  scrim: 'rgba(2, 6, 23, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  neutral: '#475569',
  neutralTint: '#E2E8F0',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  conflict: '#6D28D9',
  conflictTint: '#EDE9FE',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...shared,
  gradientStart: '#1D4D2C',
  gradientEnd: '#256929',
  accent: '#4ADE80',
  brand: '#2C8033',
  page: '#0F172A',
  panel: '#13262B',
  card: '#1E293B',
  iconBox: '#334155',
  border: '#334155',
  inputBorder: '#64748B',
  text: '#F8FAFC',
  secondary: '#A3B1C4',
  tabBar: 'rgba(30, 41, 59, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  warning: '#FCD34D',
  warningTint: '#452A0A',
  success: '#86EFAC',
  successTint: '#14402A',
  conflict: '#C4B5FD',
  conflictTint: '#35216B',
  danger: '#FCA5A5',
  dangerTint: '#501A1F',
};

export const PALETTES = { light, dark };

export function tintOf(tone: Tone): ColorName {
  return `${tone}Tint`;
}
