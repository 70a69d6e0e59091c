import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { AssetType } from '../../services/api/generated';
import { formatDimension } from '../../utils/dimensions';
import {
  DIMENSION_KEYS,
  findExceededLimits,
  type Dimension,
  type PartialDimensions,
} from '../../utils/oversize';
import {
  COUPLING_X,
  DECK_Y,
  FloatShape,
  GROUND_Y,
  LowboyShape,
  TruckShape,
} from '../drawings/equipmentShapes';

const WIDTH = 360;
const HEIGHT = 118;
const RIG_LENGTH = 304;
const LOAD_TOP_Y = -6;
const LENGTH_LINE_Y = 99;

/** The horizontal offset and length of each rig, and the box that its load fills. */
const LAYOUTS = {
  truck: { offsetX: 60, length: 178, loadX: 92, loadWidth: 84, loadBottomY: DECK_Y + 7 },
  float: { offsetX: 0, length: RIG_LENGTH, loadX: 130, loadWidth: 152, loadBottomY: DECK_Y - 2 },
  trailer: { offsetX: 0, length: RIG_LENGTH, loadX: 149, loadWidth: 90, loadBottomY: DECK_Y + 13 },
};

interface MeasurementDrawingProps {
  measured: PartialDimensions;
  /** The type of the unit that carries the load. */
  carrierType: AssetType;
}

/** The rig from the side, labelled with the typed dimensions. Those over the limit are amber. */
export function MeasurementDrawing({
  measured,
  carrierType,
}: MeasurementDrawingProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { offsetX, length, loadX, loadWidth, loadBottomY } = LAYOUTS[carrierType];
  const exceededDimensions = findExceededLimits({ load: measured }).map(
    ({ dimension }) => dimension,
  );
  const isOversize = exceededDimensions.length > 0;
  const truckColors = { body: colors.primaryText, tire: colors.text, background: colors.card };
  const TrailerShape = carrierType === 'float' ? FloatShape : LowboyShape;
  const heightLineX = length + 28;
  const heightLabelY = (LOAD_TOP_Y + GROUND_Y) / 2;

  function renderLabel(dimension: Dimension, x: number, y: number, suffix = ''): ReactElement {
    const feet = measured[DIMENSION_KEYS[dimension]];
    return (
      <Text
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={fontFamilies.semiBold}
        fontSize={13}
        fill={exceededDimensions.includes(dimension) ? tones.warning.text : colors.text}
      >
        {feet ? formatDimension(feet) + suffix : '—'}
      </Text>
    );
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${-offsetX - 1} -10 ${WIDTH} ${HEIGHT}`}>
        <TruckShape length={carrierType === 'truck' ? length : undefined} colors={truckColors} />
        {carrierType !== 'truck' && (
          <G transform={`translate(${COUPLING_X} 0)`}>
            <TrailerShape
              length={length - COUPLING_X}
              axleCount={2}
              colors={{ ...truckColors, body: colors.muted }}
            />
          </G>
        )}
        <Rect
          x={loadX}
          y={LOAD_TOP_Y}
          width={loadWidth}
          height={loadBottomY - LOAD_TOP_Y}
          rx={4}
          fill={isOversize ? tones.warning.fill : colors.primaryTint}
          stroke={isOversize ? tones.warning.border : colors.primaryText}
          strokeWidth={2}
        />
        <Path
          d={[
            `M0 ${LENGTH_LINE_Y - 5}v10m0-5H${length / 2 - 34}m68 0H${length}m0-5v10`,
            `M${heightLineX - 5} ${LOAD_TOP_Y}h10m-5 0V${heightLabelY - 12}m0 24V${GROUND_Y}m-5 0h10`,
          ].join('')}
          fill="none"
          stroke={colors.outline}
        />
        {renderLabel('width', loadX + loadWidth / 2, (LOAD_TOP_Y + loadBottomY) / 2, ' wide')}
        {renderLabel('length', length / 2, LENGTH_LINE_Y)}
        {renderLabel('height', heightLineX, heightLabelY)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
