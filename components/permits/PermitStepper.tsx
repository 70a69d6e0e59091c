import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERMIT_STATUS_APPEARANCES } from '../../constants/permits';
import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { PermitStatus } from '../../services/api/generated';
import { PERMIT_STATUS_ORDER } from '../../services/api/generated/rules';
import { countCompletedSteps } from '../../utils/permitLabels';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

const MARKER_SIZE = 28;
const LINE_WIDTH = 2;

export function PermitStepper({ status }: { status: PermitStatus }): ReactElement {
  const { colors } = useAppTheme();
  const completedCount = countCompletedSteps(status);
  const getStepColor = (index: number): string =>
    index < completedCount ? colors.primary : colors.border;

  return (
    <Panel contentStyle={styles.panel}>
      <View
        accessible
        role="progressbar"
        aria-label={`Status: ${PERMIT_STATUS_APPEARANCES[status].label}`}
        style={styles.steps}
      >
        {PERMIT_STATUS_ORDER.map((step, index) => {
          const isCompleted = index < completedCount;
          return (
            <View key={step} style={styles.step}>
              {index < PERMIT_STATUS_ORDER.length - 1 && (
                <View style={[styles.line, { backgroundColor: getStepColor(index + 1) }]} />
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
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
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

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.xs },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
  label: { paddingHorizontal: 1 },
  line: {
    position: 'absolute',
    top: (MARKER_SIZE - LINE_WIDTH) / 2,
    left: '50%',
    width: '100%',
    height: LINE_WIDTH,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: LINE_WIDTH,
  },
});
