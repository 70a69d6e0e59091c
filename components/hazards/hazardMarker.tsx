import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { HazardKind } from '../../services/api/generated';
import type { MapMarker } from '../../services/device/map';
import type { ActiveHazard } from '../../services/hazards/activeHazards';
import { AppIcon } from '../ui/AppIcon';

function HazardPin({ kind }: { kind: HazardKind }): ReactElement {
  const { colors, tones } = useAppTheme();
  const { icon, tone } = HAZARD_KINDS[kind];
  return (
    <View style={styles.touchArea}>
      <View
        style={[styles.pin, { backgroundColor: tones[tone].border, borderColor: colors.onPrimary }]}
      >
        <AppIcon name={icon} size={18} color="media" />
      </View>
    </View>
  );
}

export function createHazardMarker(hazard: ActiveHazard, onPress: () => void): MapMarker {
  return {
    id: hazard.clientId,
    position: hazard,
    accessibilityLabel: `${HAZARD_KINDS[hazard.kind].label} on the map`,
    content: <HazardPin kind={hazard.kind} />,
    onPress,
  };
}

const styles = StyleSheet.create({
  touchArea: { padding: spacing.xs + spacing.xxs },
  pin: {
    width: 36,
    height: 36,
    borderWidth: 2,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
