import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatInitials } from '../../utils/names';
import { AppText } from './AppText';

interface InitialsAvatarProps {
  name: string;
  size?: number;
}

export function InitialsAvatar({ name, size = 40 }: InitialsAvatarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      <AppText
        variant="section"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
