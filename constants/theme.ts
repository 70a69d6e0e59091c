import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;
export type AppearancePreference = 'system' | 'light' | 'dark';
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'review' | 'neutral';

/** A status is always shown as a color, an icon and a word. */
export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

interface ToneColors {
  fill: string;
  border: string;
  text: string;
}

const lightColors = {
  primary: '#0D3150',
  onPrimary: '#FFFFFF',
  primaryText: '#0D3150',
  primaryTint: '#E7F5FC',
  primaryMuted: '#9DB9D3',
  accent: '#25D366',
  onAccent: '#06251A',
  destructive: '#B91C1C',
  page: '#F3F6F9',
  card: '#FFFFFF',
  text: '#1F2C34',
  muted: '#566772',
  border: '#D9E1E5',
  outline: '#7D8D98',
  receipt: '#FFFDF7',
  receiptBorder: '#E5E0D0',
  scrim: 'rgba(6, 17, 31, 0.55)',
  // The remaining surfaces are dark in both themes.
  brand: '#0D3150',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B9CCDD',
  brandTrack: '#3D5A73',
  banner: '#3B4A54',
  media: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.55)',
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export interface AppTheme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightColors,
  tones: {
    success: { fill: '#ECFDF5', border: '#10B981', text: '#065F46' },
    warning: { fill: '#FFFBEB', border: '#F59E0B', text: '#92400E' },
    danger: { fill: '#FEF2F2', border: '#EF4444', text: '#991B1B' },
    info: { fill: '#EFF6FF', border: '#2563EB', text: '#1E40AF' },
    review: { fill: '#F5F3FF', border: '#8B5CF6', text: '#5B21B6' },
    neutral: { fill: '#F3F6F9', border: '#7D8D98', text: '#3B4A54' },
  },
};

export const darkTheme: AppTheme = {
  isDark: true,
  colors: {
    ...lightColors,
    primary: '#326EA9',
    primaryText: '#93C5FD',
    primaryTint: '#0D3150',
    primaryMuted: '#24496E',
    accent: '#31E7D0',
    page: '#06111F',
    card: '#0D1B2B',
    text: '#F8FAFC',
    muted: '#A5B8CB',
    border: '#1F344A',
    outline: '#5B7590',
    receipt: '#1C1917',
    receiptBorder: '#44403C',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  // Each fill is its border at 14% over the card, flattened so that toasts stay opaque.
  tones: {
    success: { fill: '#12353A', border: '#34D399', text: '#A7F3D0' },
    warning: { fill: '#2E322A', border: '#FBBF24', text: '#FDE68A' },
    danger: { fill: '#2E2735', border: '#F87171', text: '#FECACA' },
    info: { fill: '#192E48', border: '#60A5FA', text: '#BFDBFE' },
    review: { fill: '#232B48', border: '#A78BFA', text: '#E9D5FF' },
    neutral: { fill: '#223141', border: '#A5B8CB', text: '#D5E0EB' },
  },
};

/** Screen margins and card padding are `lg`, gaps `md`, and the space between sections `xl`. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  mainButton: 56,
  input: 56,
  hazardButton: 96,
  floatingButtonClearance: 88,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const floatingShadow = '0px 4px 12px rgba(6, 17, 31, 0.28)';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** Text grows to 200%, as WCAG asks. The largest iOS setting is 357%, which leaves no room to scroll. */
export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof typography;
