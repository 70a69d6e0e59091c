import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import type { SafetyPhotoResponse } from '../../services/api/generated';
import type { MapMarker } from '../../services/device/map';
import { getPhotoPosition } from '../../utils/safetyLabels';
import { MarkerMap } from '../map/MarkerMap';
import { AppIcon } from '../ui/AppIcon';

function PhotoPin(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}>
      <AppIcon name="camera" size={16} color="onPrimary" />
    </View>
  );
}

export function PhotoPositionsMap({
  photos,
}: {
  photos: SafetyPhotoResponse[];
}): ReactElement | null {
  const { map } = useServices().device;
  const markers = photos.flatMap((photo, index): MapMarker[] => {
    const position = getPhotoPosition(photo);
    const accessibilityLabel = `Photo ${index + 1} on the map`;
    return position ? [{ id: photo.id, position, accessibilityLabel, content: <PhotoPin /> }] : [];
  });
  if (!map.isAvailable || markers.length === 0) {
    return null;
  }
  return (
    <View style={styles.map}>
      <MarkerMap
        markers={markers}
        focusPositions={markers.map(({ position }) => position)}
        focusKey={String(markers.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  pin: { padding: spacing.sm, borderWidth: 2, borderRadius: radii.pill },
});
