import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { COUPLING_X, FloatShape, TruckShape } from './equipmentShapes';

const WIDTH = 340;
const HEIGHT = 92;

/** A winch truck hauling a tank. Fills its parent's width, on the brand color. */
export function HeroRig(): ReactElement {
  const { colors } = useAppTheme();
  const truckColors = { body: colors.onBrand, tire: colors.onBrandMuted, background: colors.brand };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 -10 ${WIDTH} ${HEIGHT}`}>
        <Path d="M1 81h338" stroke={colors.brandTrack} strokeWidth={1.8} strokeLinecap="round" />
        <Path d="M81 42.3 140 27" stroke={colors.accent} strokeWidth={1.6} />
        <TruckShape colors={truckColors} />
        <G transform={`translate(${COUPLING_X} 0)`}>
          <FloatShape
            length={WIDTH - COUPLING_X}
            axleCount={3}
            colors={{ ...truckColors, body: colors.onBrandMuted }}
          />
        </G>
        <G fill={colors.accent}>
          <Rect x={134} y={-3} width={186} height={46} rx={23} />
          <Rect x={217} y={-8} width={20} height={8} rx={2} />
          <Rect x={144} y={44} width={166} height={3.5} rx={1.7} />
        </G>
        <Path d="M180-4v52M274-4v52" stroke={colors.brand} strokeWidth={3} />
        <Path
          d="M191 7h56M255 7h8"
          stroke={colors.onBrand}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
