import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.input,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.border,
        ...(!isMotionReduced && PULSE_ANIMATION),
      }}
    />
  );
}
