import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { floatingShadow, radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import type { MapMarker } from '../../services/device/map';
import { getEnclosingRegion, type Coordinates, type MapRegion } from '../../utils/coordinates';
import { IconButton } from '../ui/IconButton';

const PERMIAN_BASIN: MapRegion = { lat: 31.9, lng: -103, latSpan: 2, lngSpan: 2.8 };

interface MarkerMapProps {
  markers: MapMarker[];
  /** The positions that the map fits on the screen. */
  focusPositions: Coordinates[];
  /** The map is fitted again only when this changes, so a moving marker does not undo a pan. */
  focusKey: string;
}

export function MarkerMap({ markers, focusPositions, focusKey }: MarkerMapProps): ReactElement {
  const { map } = useServices().device;
  const { isDark } = useAppTheme();

  function createFocus(): { key: string; region: MapRegion } {
    return { key: focusKey, region: getEnclosingRegion(focusPositions) ?? { ...PERMIAN_BASIN } };
  }

  const [focus, setFocus] = useState(createFocus);
  if (focus.key !== focusKey) {
    setFocus(createFocus());
  }

  return (
    <View style={styles.container}>
      <map.View region={focus.region} markers={markers} isDark={isDark} />
      <View style={styles.recenterButton}>
        <IconButton
          icon="locate"
          label="Recenter map"
          color="primaryText"
          fill="card"
          onPress={() => setFocus(createFocus())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  recenterButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
  },
});
