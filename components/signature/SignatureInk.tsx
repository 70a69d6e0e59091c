import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { buildSignaturePath, getBoundingBox, type Stroke } from '../../utils/signatures';

const STROKE_WIDTH = 3;

interface SignatureInkProps {
  strokes: readonly Stroke[];
  /** Scales the strokes to fill the parent. By default they keep their pad coordinates. */
  shouldFit?: boolean;
}

function getViewBox(strokes: readonly Stroke[]): string {
  const { left, top, width, height } = getBoundingBox(strokes);
  const margin = STROKE_WIDTH;
  return `${left - margin} ${top - margin} ${width + 2 * margin} ${height + 2 * margin}`;
}

export function SignatureInk({ strokes, shouldFit = false }: SignatureInkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width="100%" height="100%" viewBox={shouldFit ? getViewBox(strokes) : undefined}>
      <Path
        d={buildSignaturePath(strokes)}
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
