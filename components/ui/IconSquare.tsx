import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName, Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface IconSquareProps {
  icon?: IconName;
  /** Two or three characters, in place of `icon`. */
  text?: string;
  /** Defaults to the primary tint. */
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon, text, tone, size = 40 }: IconSquareProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const backgroundColor = tone ? tones[tone].fill : colors.primaryTint;
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      {icon ? (
        <AppIcon name={icon} size={size / 2} color="primaryText" tone={tone} />
      ) : (
        <AppText
          variant="secondaryStrong"
          color="primaryText"
          tone={tone}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
