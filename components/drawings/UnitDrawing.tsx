import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FloatShape, LowboyShape, TRUCK_LENGTH, TruckShape } from './equipmentShapes';

interface UnitDrawingProps {
  type: 'truck' | 'trailer' | 'float';
  width?: number;
}

/** A unit's silhouette on a tinted tile. */
export function UnitDrawing({ type, width = 76 }: UnitDrawingProps): ReactElement {
  const { colors } = useAppTheme();
  const shapeColors = {
    body: colors.primaryText,
    tire: colors.text,
    background: colors.primaryTint,
  };
  const TrailerShape = type === 'float' ? FloatShape : LowboyShape;
  return (
    <View aria-hidden style={[styles.tile, { width, backgroundColor: colors.primaryTint }]}>
      <Svg width={width} height={width * 0.8} viewBox="-14 -22 160 128">
        {type === 'truck' ? (
          <TruckShape colors={shapeColors} />
        ) : (
          <G transform="translate(0 -18)">
            <TrailerShape length={TRUCK_LENGTH} axleCount={2} colors={shapeColors} />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.input },
});
