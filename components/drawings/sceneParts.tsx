import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';

const BADGE_GLYPHS = {
  plus: 'M-6 0H6M0-6V6',
  check: 'M-6 .5l4 4 8-9',
};

interface SceneBadgeProps {
  x: number;
  y: number;
  glyph: keyof typeof BADGE_GLYPHS;
}

export function SceneBadge({ x, y, glyph }: SceneBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={16} fill={colors.accent} stroke={colors.primaryTint} strokeWidth={4} />
      <Path d={BADGE_GLYPHS[glyph]} fill="none" stroke={colors.onAccent} />
    </G>
  );
}

/** Secondary strokes, such as the lines of text on a document. */
export function MutedLines({ path }: { path: string }): ReactElement {
  const { colors, isDark } = useAppTheme();
  return <Path d={path} fill="none" stroke={isDark ? colors.outline : colors.primaryMuted} />;
}

export function DocumentShape(): ReactElement {
  return (
    <G>
      <Path d="M72 34h42l20 20v64q0 6-6 6H72q-6 0-6-6V40q0-6 6-6Z" />
      <Path d="M114 34v14q0 6 6 6h14" fill="none" />
    </G>
  );
}

export function CloudShape(): ReactElement {
  return <Path d="M70 96a20 20 0 0 1-1-40 29 29 0 0 1 56-4 22 22 0 0 1 5 44Z" />;
}
