import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, radii, spacing, typography } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

const MARKER_SIZE = 12;

interface RouteStopsProps {
  pickup: string;
  dropoff: string;
  isOnBrand?: boolean;
  /** Lines per stop. Unlimited by default. */
  numberOfLines?: number;
}

export function RouteStops({
  pickup,
  dropoff,
  isOnBrand = false,
  numberOfLines,
}: RouteStopsProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const color = isOnBrand ? 'onBrand' : 'text';
  const markerOffset =
    (typography.bodyMedium.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) - MARKER_SIZE) / 2;
  const markerStyle = [styles.marker, { marginTop: markerOffset, borderColor: colors[color] }];
  const textProps = { variant: 'bodyMedium', color, numberOfLines } as const;

  return (
    <View accessible aria-label={`From ${pickup} to ${dropoff}`}>
      <View style={styles.stop}>
        <View style={styles.track}>
          <View style={[markerStyle, styles.pickupMarker]} />
          <View
            style={[
              styles.connector,
              { marginBottom: -markerOffset, backgroundColor: colors.outline },
            ]}
          />
        </View>
        <AppText {...textProps} style={[styles.name, styles.pickupName]}>
          {pickup}
        </AppText>
      </View>
      <View style={styles.stop}>
        <View style={[markerStyle, { backgroundColor: colors[color] }]} />
        <AppText {...textProps} style={styles.name}>
          {dropoff}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  track: { alignItems: 'center' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: 3 },
  pickupMarker: { borderRadius: radii.pill },
  connector: { flex: 1, width: 1.5, opacity: 0.6 },
  name: { flex: 1 },
  pickupName: { marginBottom: spacing.xs },
});
