import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';

/** `isDashed` is for receipts. It uses SVG because iOS cannot dash a single border edge. */
export function Separator({ isDashed = false }: { isDashed?: boolean }): ReactElement {
  const { colors } = useAppTheme();
  if (isDashed) {
    return (
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={colors.receiptBorder}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      </Svg>
    );
  }
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
