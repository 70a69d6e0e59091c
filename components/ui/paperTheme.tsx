import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, type AppTheme, type IconName } from '../../constants/theme';

/** The Material icon names that Paper and paper-dates request. */
const IONICON_BY_MATERIAL_NAME: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-clear-outline',
  check: 'checkmark',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

function renderPaperIcon({ name, size, color }: PaperIconProps): ReactElement {
  const iconName = IONICON_BY_MATERIAL_NAME[name] ?? (name as IconName);
  return <Ionicons aria-hidden name={iconName} size={size} color={color} />;
}

export const paperSettings = { icon: renderPaperIcon };

/** Sets every Material color role, so that none of Paper's defaults can appear. */
export function buildPaperTheme({ isDark, colors, tones }: AppTheme): MD3Theme {
  return {
    // Paper's Babel plugin has no path for `MD3DarkTheme`, so importing it bundles every component.
    ...DefaultTheme,
    dark: isDark,
    // The weight is part of the family name; Android ignores a custom family with another weight.
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primaryText,
      onPrimary: colors.card,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primaryText,
      onSecondary: colors.card,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primaryText,
      tertiary: colors.primaryText,
      onTertiary: colors.card,
      tertiaryContainer: colors.primaryTint,
      onTertiaryContainer: colors.primaryText,
      background: colors.card,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.page,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.outline,
      error: tones.danger.text,
      onError: colors.card,
      errorContainer: tones.danger.fill,
      onErrorContainer: tones.danger.text,
      outline: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      inversePrimary: colors.primaryTint,
      shadow: colors.media,
      scrim: colors.media,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
