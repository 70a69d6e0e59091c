import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '../../../services/device/map';
import { createProjection } from './projection';
import { RoadLayer } from './RoadLayer';

export function FakeMapView({ region, markers, isDark }: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 390, height: 290 });
  const projection = createProjection(region, size.width, size.height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]} onLayout={handleLayout}>
      <RoadLayer projection={projection} isDark={isDark} />
      {markers.map(({ id, position, accessibilityLabel, content, onPress }) => {
        const { x, y } = projection.getPoint(position);
        return (
          <Pressable
            key={id}
            role="img"
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.marker, { left: x, top: y }]}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
