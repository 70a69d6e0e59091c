import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { CloudShape, DocumentShape, MutedLines, SceneBadge } from './sceneParts';

export function PermitScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <DocumentShape />
      <MutedLines path="M78 52h22M78 68h42M78 80h30M78 92h22" />
      <Path d="M122 104l-3 18 11-5 11 5-3-18Z" />
      <Circle cx={130} cy={95} r={15} fill={colors.accent} />
      <Circle cx={130} cy={95} r={6.5} fill="none" stroke={colors.onAccent} />
    </G>
  );
}

export function InboxScene(): ReactElement {
  return (
    <G>
      <Path d="M52 96l15-30q2-4 6-4h54q4 0 6 4l15 30v20H52Z" />
      <Path d="M52 96h28q3 12 12 12h16q9 0 12-12h28v22q0 6-6 6H58q-6 0-6-6Z" />
      <MutedLines path="M82 76h28M76 86h40" />
      <SceneBadge x={136} y={58} glyph="check" />
    </G>
  );
}

export function SearchScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <DocumentShape />
      <MutedLines path="M78 52h22M78 66h18M78 80h10M78 110h18" />
      <G transform="rotate(-42 122 86)">
        <Rect x={117} y={104} width={10} height={24} rx={5} fill={colors.accent} />
      </G>
      <Circle cx={122} cy={86} r={21} fill={colors.primaryTint} />
      <MutedLines path="M110 85a12 12 0 0 1 11-11" />
    </G>
  );
}

export function ChartScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <Path d="M78 124l5-18M122 124l-5-18" />
      <Rect x={52} y={40} width={96} height={68} rx={6} />
      <MutedLines path="M64 54h26M64 64h14" />
      <Rect x={66} y={84} width={14} height={12} rx={2} fill={colors.primaryTint} />
      <Rect x={93} y={73} width={14} height={23} rx={2} fill={colors.primaryTint} />
      <Rect x={120} y={56} width={14} height={40} rx={2} fill={colors.accent} />
    </G>
  );
}

export function HourglassScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <Path d="M76 46h48q0 24-19 35 19 11 19 35H76q0-24 19-35-19-11-19-35Z" />
      <Path
        d="M86 60h28q-4 10-14 15-10-5-14-15ZM83 111q5-12 17-16 12 4 17 16Z"
        fill={colors.accent}
        stroke="none"
      />
      <Rect x={68} y={37} width={64} height={9} rx={4} />
      <Rect x={68} y={115} width={64} height={9} rx={4} />
    </G>
  );
}

export function PadlockScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G>
      <Rect x={66} y={32} width={54} height={92} rx={9} />
      <MutedLines path="M87 42h12M78 62h26M78 74h18" />
      <Path d="M114 90V79a11 11 0 0 1 22 0v11Z" fill={colors.primaryTint} />
      <Rect x={105} y={90} width={40} height={34} rx={6} fill={colors.accent} />
      <Path d="M125 102v10" stroke={colors.onAccent} strokeWidth={5} />
    </G>
  );
}

export function UploadedScene(): ReactElement {
  return (
    <G>
      <CloudShape />
      <Path d="M98 82V56M87 66l11-11 11 11" fill="none" />
      <MutedLines path="M84 106v5M98 106v9" />
      <SceneBadge x={136} y={96} glyph="check" />
    </G>
  );
}
