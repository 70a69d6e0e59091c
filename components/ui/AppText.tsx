import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** For counts and amounts. Opt-in, because Inter's tabular set also widens hyphens and colons. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
