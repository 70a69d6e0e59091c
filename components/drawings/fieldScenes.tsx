import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { MutedLines, SceneBadge } from './sceneParts';

export function PumpjackScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <Path d="M54 76v36M136 66l-2 34" />
      <Rect x={48} y={110} width={12} height={14} rx={2} />
      <Path d="M82 124l18-64 18 64M88 104h24M93 86h14" fill="none" />
      <G transform="rotate(10 100 58)">
        <Rect x={62} y={53} width={80} height={10} rx={3} />
        <Path d="M66 38q-15 8-15 24 0 14 7 24l10-18Z" fill={colors.accent} />
      </G>
      <Path d="M126 124l4-16h10l4 16Z" />
      <Circle cx={135} cy={102} r={11} />
      <Circle cx={135} cy={102} r={1.5} />
    </G>
  );
}

export function TruckScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <Path d="M110 100V48q0-6 5-8" fill="none" />
      <Circle cx={124} cy={91} r={8} />
      <Rect x={96} y={99} width={64} height={11} rx={3} />
      <Path d="M40 110V87q0-5 5-5.5L68 79l6-22q1-4 5-4h19q4 0 4 4v53Z" />
      <Path d="M81 62h13v17H76.5Z" fill={colors.primaryTint} />
      <MutedLines path="M87 88h7" />
      {[60, 117, 143].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={113} r={11} />
          <Circle cx={x} cy={113} r={2} fill={colors.primaryText} />
        </G>
      ))}
      <SceneBadge x={146} y={56} glyph="plus" />
    </G>
  );
}

export function ClearRoadScene(): ReactElement {
  return (
    <G>
      <MutedLines path="M40 68h8l7-14h16l7 14h42" />
      <Path d="M48 124l36-56h16l36 56Z" />
      <MutedLines path="M92 76v5M92 90v8M92 107v10" />
      <Path d="M148 72v52" />
      <SceneBadge x={148} y={60} glyph="check" />
    </G>
  );
}

export function HardHatScene(): ReactElement {
  return (
    <G>
      <Path d="M56 112v-6a44 44 0 0 1 88 0v6Z" />
      <Path d="M89 92V61q0-5 5-5h12q5 0 5 5v31" />
      <Rect x={44} y={111} width={112} height={13} rx={6.5} />
      <MutedLines path="M75 88v12M125 88v12" />
      <SceneBadge x={142} y={54} glyph="check" />
    </G>
  );
}

export function NoSignalScene(): ReactElement {
  const { tones } = useAppTheme();
  return (
    <G>
      <Path d="M80 124l20-60 20 60Z" />
      <Path d="M92 88h16l-22 18h28" fill="none" />
      <Circle cx={100} cy={57} r={8} />
      <MutedLines path="M83 45a21 21 0 0 0 0 24M72 37a35 35 0 0 0 0 40M117 45a21 21 0 0 1 0 24" />
      <Circle cx={143} cy={57} r={13} fill={tones.warning.fill} stroke={tones.warning.border} />
      <Path d="M138.5 52.5l9 9M147.5 52.5l-9 9" stroke={tones.warning.text} />
    </G>
  );
}

export function TrafficConeScene(): ReactElement {
  const { tones } = useAppTheme();
  return (
    <G>
      <Path d="M73 114l21-70q1-4 6-4t6 4l21 70Z" fill={tones.warning.border} />
      <Path d="M86.8 68h26.4l6.6 22H80.2Z" />
      <Rect x={62} y={114} width={76} height={10} rx={3} />
      <MutedLines path="M124 46l8-8M130 60l11-3M76 46l-8-8M70 60l-11-3" />
    </G>
  );
}

export function BarricadeScene(): ReactElement {
  const { tones } = useAppTheme();
  return (
    <G>
      <Path d="M70 56v68M130 56v68" />
      <Rect x={50} y={66} width={100} height={24} rx={4} />
      <Path
        d="M58 90l14-24h14L72 90ZM86 90l14-24h14l-14 24ZM114 90l14-24h14l-14 24Z"
        fill={tones.warning.border}
        stroke="none"
      />
      <Rect x={50} y={66} width={100} height={24} rx={4} fill="none" />
      <Rect x={58} y={101} width={84} height={10} rx={3} />
      <Circle cx={70} cy={50} r={7} />
      <Circle cx={130} cy={50} r={7} />
    </G>
  );
}
