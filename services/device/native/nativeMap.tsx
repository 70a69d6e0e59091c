import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { MapRegion } from '../../../utils/coordinates';
import type { MapProvider, MapViewProps } from '../map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function NativeMapView({ region, markers, isDark }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion(convertRegion(region));
    }
  }, [isMapReady, region]);

  const userInterfaceStyle = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={userInterfaceStyle}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertRegion(region)}
      userInterfaceStyle={userInterfaceStyle}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
    >
      {markers.map(({ id, position, accessibilityLabel, content, onPress }, index) => (
        <Marker
          key={id}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={index}
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
        >
          {/* A marker takes its first native child's size, and layout-only views are flattened. */}
          <View collapsable={false}>{content}</View>
        </Marker>
      ))}
    </MapView>
  );
}

export function createNativeMap(): MapProvider {
  return {
    isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
    View: NativeMapView,
  };
}
