import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

const CARD_COLORS = {
  completed: { bar: 'primaryText', label: 'text' },
  remaining: { bar: 'border', label: 'muted' },
} as const;

const BRAND_COLORS = {
  completed: { bar: 'accent', label: 'onBrand' },
  remaining: { bar: 'brandTrack', label: 'onBrandMuted' },
} as const;

interface StepProgressProps {
  stepCount: number;
  completedCount: number;
  labels?: readonly string[];
  isOnBrand?: boolean;
}

export function StepProgress({
  stepCount,
  completedCount,
  labels,
  isOnBrand = false,
}: StepProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const { completed, remaining } = isOnBrand ? BRAND_COLORS : CARD_COLORS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${completedCount} of ${stepCount} steps`}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => {
        const isCompleted = index < completedCount;
        const { bar, label } = isCompleted ? completed : remaining;
        return (
          <View key={index} style={styles.step}>
            <View style={[styles.bar, { backgroundColor: colors[bar] }]} />
            {labels && (
              <AppText
                variant={isCompleted ? 'captionStrong' : 'caption'}
                color={label}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {labels[index]}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  step: { flex: 1, gap: spacing.xs + spacing.xxs },
  bar: { height: 4, borderRadius: radii.pill },
});
