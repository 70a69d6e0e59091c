import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { HazardKind } from '../../services/api/generated';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { PressableArea } from '../ui/PressableArea';

const ICON_SIZE = 32;

interface HazardButtonsProps {
  /** The alert that is waiting for a position. Every button ignores presses meanwhile. */
  pendingKind: HazardKind | null;
  onPress: (kind: HazardKind) => void;
}

export function HazardButtons({ pendingKind, onPress }: HazardButtonsProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {Object.values(HazardKind).map((kind) => {
        const { label, icon, tone } = HAZARD_KINDS[kind];
        const { fill, border, text } = tones[tone];
        return (
          <PressableArea
            key={kind}
            aria-label={`Report ${label.toLowerCase()}`}
            aria-busy={kind === pendingKind}
            disabled={pendingKind !== null}
            onPress={() => onPress(kind)}
            style={[styles.button, { backgroundColor: fill, borderColor: border }]}
          >
            {kind === pendingKind ? (
              <ActivityIndicator aria-hidden color={text} style={styles.spinner} />
            ) : (
              <AppIcon name={icon} size={ICON_SIZE} tone={tone} />
            )}
            <AppText variant="secondaryStrong" tone={tone} align="center">
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  button: {
    flex: 1,
    minHeight: sizes.hazardButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  spinner: { height: ICON_SIZE },
});
