import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PERMIT_STATUS_APPEARANCES } from '../../constants/permits';
import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { PermitStatus } from '../../services/api/generated';
import { PERMIT_STATUS_ORDER } from '../../services/api/generated/rules';
import { countCompletedSteps } from '../../utils/permitLabels';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

export const MARKER_SIZE = 28;
const LINE_WIDTH = 2;
/** Fits "Submitted", the widest label, at a font scale of 1. */
const MIN_COLUMN_WIDTH = 63;
/** The screen's margins and the panel's padding. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.xs);

/** The steps run across the panel, or down it when their labels do not fit side by side. */
export function PermitStepper({ status }: { status: PermitStatus }): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - HORIZONTAL_INSET) / PERMIT_STATUS_ORDER.length;
  const layout = columnWidth >= MIN_COLUMN_WIDTH * fontScale ? horizontalStyles : verticalStyles;
  const completedCount = countCompletedSteps(status);
  const getStepColor = (index: number): string =>
    index < completedCount ? colors.primary : colors.border;

  return (
    <Panel contentStyle={layout.panel}>
      <View
        accessible
        role="progressbar"
        aria-label={`Status: ${PERMIT_STATUS_APPEARANCES[status].label}`}
        style={layout.steps}
      >
        {PERMIT_STATUS_ORDER.map((step, index) => {
          const isCompleted = index < completedCount;
          return (
            <View key={step} style={layout.step}>
              {index < PERMIT_STATUS_ORDER.length - 1 && (
                <View style={[layout.line, { backgroundColor: getStepColor(index + 1) }]} />
              )}
              <View
                style={[
                  styles.marker,
                  {
                    borderColor: getStepColor(index),
                    backgroundColor: isCompleted ? colors.primary : colors.card,
                  },
                ]}
              >
                {isCompleted && <AppIcon name="checkmark" size={16} color="onPrimary" />}
              </View>
              <AppText
                variant={step === status ? 'captionStrong' : 'caption'}
                color={step === status ? 'text' : 'muted'}
              >
                {PERMIT_STATUS_APPEARANCES[step].label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const horizontalStyles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.xs },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
  line: {
    position: 'absolute',
    top: (MARKER_SIZE - LINE_WIDTH) / 2,
    left: '50%',
    width: '100%',
    height: LINE_WIDTH,
  },
});

const verticalStyles = StyleSheet.create({
  panel: { paddingVertical: spacing.sm },
  steps: { flexDirection: 'column' },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MARKER_SIZE + spacing.md,
  },
  line: {
    position: 'absolute',
    top: '50%',
    left: (MARKER_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    height: '100%',
  },
});

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: LINE_WIDTH,
  },
});
