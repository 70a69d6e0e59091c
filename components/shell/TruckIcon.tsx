import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface TruckIconProps {
  size: number;
  color: ColorName;
  isFilled: boolean;
}

/** Ionicons has no truck. This one matches its stroke weight. */
export function TruckIcon({ size, color, isFilled }: TruckIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G stroke={colors[color]} strokeWidth={1.5} strokeLinejoin="round">
        <Path d="M1 17v-4h11V5h5.5l2.5 5.5 3 1V17z" fill={isFilled ? colors[color] : 'none'} />
        <Circle cx={6} cy={17.5} r={2.5} fill={colors.card} />
        <Circle cx={18} cy={17.5} r={2.5} fill={colors.card} />
      </G>
    </Svg>
  );
}
