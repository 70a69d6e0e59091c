import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export function OwnPositionDot(): ReactElement {
  const { colors, tones } = useAppTheme();
  const backgroundColor = tones.info.border;
  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]} />
      <View style={[styles.dot, { backgroundColor, borderColor: colors.onPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.pill, opacity: 0.2 },
  dot: { width: 18, height: 18, borderWidth: 3, borderRadius: radii.pill },
});
