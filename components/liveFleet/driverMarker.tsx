import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DriverJob, DriverResponse, PositionResponse } from '../../services/api/generated';
import type { MapMarker } from '../../services/device/map';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { isPositionStale } from './driverAppearance';

const LABEL_HEIGHT = 30;
const STEM_HEIGHT = 18;
const DOT_SIZE = 14;

type LocatedDriver = DriverResponse & { job: DriverJob; position: PositionResponse };

export function isDriverLocated(driver: DriverResponse): driver is LocatedDriver {
  return driver.job !== null && driver.position !== null;
}

/** The label hangs under the position, where an alert at the same spot does not cover it. */
function DriverPin({ label, isStale }: { label: string; isStale: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const surface = {
    backgroundColor: isStale ? colors.banner : colors.primary,
    borderColor: colors.onPrimary,
  };
  return (
    <View style={styles.pin}>
      <View style={[styles.dot, surface]} />
      <View style={[styles.stem, surface]} />
      <View style={[styles.label, surface]}>
        <AppIcon
          name={isStale ? 'time' : 'navigate'}
          size={14}
          color={isStale ? 'onBrandMuted' : 'accent'}
        />
        <AppText
          variant="captionStrong"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function createDriverMarker(
  { id, name, job, position }: LocatedDriver,
  nowMs: number,
  onPress: () => void,
): MapMarker {
  return {
    id,
    position,
    accessibilityLabel: `${name} on the map`,
    content: <DriverPin label={job.truckUnitNumber} isStale={isPositionStale(position, nowMs)} />,
    onPress,
  };
}

const styles = StyleSheet.create({
  // The padding keeps the dot at the center of the marker.
  pin: { alignItems: 'center', paddingTop: STEM_HEIGHT + LABEL_HEIGHT },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: radii.pill },
  stem: { width: 2, height: STEM_HEIGHT },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: LABEL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 80 },
});
