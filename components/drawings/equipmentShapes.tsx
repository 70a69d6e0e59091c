import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

// Side views that face left and share one coordinate system, so that they combine into a rig.
export const GROUND_Y = 80;
export const DECK_Y = 49;
export const TRUCK_LENGTH = 132;
/** Where a trailer's front edge sits on the truck. */
export const COUPLING_X = 90;

const WHEEL_RADIUS = 10;
const AXLE_SPACING = 22;

interface EquipmentColors {
  body: string;
  tire: string;
  /** The surface behind the drawing, which shows through windows and wheel wells. */
  background: string;
}

interface ShapeProps {
  colors: EquipmentColors;
}

interface AxleGroupProps extends ShapeProps {
  rearX: number;
  axleCount: number;
}

interface TruckShapeProps extends ShapeProps {
  length?: number;
}

interface TrailerShapeProps extends ShapeProps {
  length: number;
  axleCount: number;
}

function AxleGroup({ rearX, axleCount, colors }: AxleGroupProps): ReactElement {
  const wheelXs = Array.from({ length: axleCount }, (_, index) => rearX - index * AXLE_SPACING);
  return (
    <G>
      {wheelXs.map((x) => (
        <G key={x} transform={`translate(${x} ${GROUND_Y - WHEEL_RADIUS})`}>
          <Circle r={WHEEL_RADIUS + 2} fill={colors.background} />
          <Circle r={WHEEL_RADIUS} fill={colors.tire} />
          <Circle r={5} fill={colors.background} />
          <Circle r={2.2} fill={colors.tire} />
        </G>
      ))}
    </G>
  );
}

/** A long-hood winch truck. A greater `length` stretches the frame into a bed truck. */
export function TruckShape({ length = TRUCK_LENGTH, colors }: TruckShapeProps): ReactElement {
  return (
    <G fill={colors.body}>
      <Path d="M4 65V43q0-4 4-4.4L34 36l5.5-19q.9-3 4-3H62q3 0 3 3v48Z" />
      <Rect x={60} y={58} width={length - 60} height={7} rx={2} />
      <Rect x={0} y={58} width={8} height={10} rx={2} />
      <Rect x={35} y={14} width={12} height={3} rx={1.5} />
      <Path d="M44 20h15.5v15H39.7Z" fill={colors.background} />
      <Path
        d="M16 44.5v6M21 44.5v6M26 44.5v6M54 41h5"
        stroke={colors.background}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path
        d="M70 58V9q0-5 4-6.5"
        fill="none"
        stroke={colors.body}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect x={67.2} y={24} width={5.6} height={26} rx={2} />
      <Path d="M76 59l2-9h7l2 9Z" />
      <Circle cx={81.5} cy={48} r={6.5} />
      <Circle cx={81.5} cy={48} r={2.4} fill={colors.background} />
      <Rect
        x={41}
        y={57}
        width={32}
        height={15}
        rx={7}
        stroke={colors.background}
        strokeWidth={2}
      />
      <AxleGroup rearX={22} axleCount={1} colors={colors} />
      <AxleGroup rearX={length - 15} axleCount={2} colors={colors} />
    </G>
  );
}

/** A flat oilfield float with a rolling tailboard. */
export function FloatShape({ length, axleCount, colors }: TrailerShapeProps): ReactElement {
  const landingGearX = length * 0.24;
  return (
    <G fill={colors.body}>
      <Rect y={DECK_Y} width={length - 9} height={6.5} rx={2} />
      <Circle cx={length - 4} cy={DECK_Y + 4} r={4} />
      <Path d={`M${landingGearX - 6} 55H${length - 10}v6H${landingGearX + 2}Z`} />
      <Rect x={landingGearX + 4} y={58} width={4} height={13} />
      <Rect x={landingGearX + 1} y={70} width={10} height={3} rx={1.5} />
      <AxleGroup rearX={length - 22} axleCount={axleCount} colors={colors} />
    </G>
  );
}

/** A gooseneck trailer with a dropped well. */
export function LowboyShape({ length, axleCount, colors }: TrailerShapeProps): ReactElement {
  const wellEndX = length - axleCount * AXLE_SPACING - 18;
  return (
    <G>
      <Path
        d={`M4 45H${length * 0.2}l11 23H${wellEndX}l9-15H${length - 4}`}
        fill="none"
        stroke={colors.body}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <AxleGroup rearX={length - 14} axleCount={axleCount} colors={colors} />
    </G>
  );
}
