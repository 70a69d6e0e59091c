import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { spacing } from '../../constants/theme';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import { useCurrentUser } from '../../hooks/useSession';
import type { ActiveHazard } from '../../services/hazards/activeHazards';
import { formatRelativePosition, type Coordinates } from '../../utils/coordinates';
import { formatShortName } from '../../utils/names';
import { AppText } from '../ui/AppText';
import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';
import { formatTimeLeft } from './formatTimeLeft';

interface HazardCardProps {
  hazard: ActiveHazard;
  ownPosition?: Coordinates | null;
  nowMs: number;
  onPress: () => void;
}

export function HazardCard({ hazard, ownPosition, nowMs, onPress }: HazardCardProps): ReactElement {
  const { label, icon, tone } = HAZARD_KINDS[hazard.kind];
  const queuedFlag = useQueuedAppearance();
  const isAuthor = useCurrentUser().id === hazard.driverId;
  const author =
    isAuthor || hazard.driverName === undefined ? 'you' : formatShortName(hazard.driverName);
  return (
    <Panel onPress={onPress} flags={hazard.isUnsent ? [queuedFlag] : []} contentStyle={styles.row}>
      <IconSquare icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="muted" numberOfLines={2}>
          {hazard.note ?? `Posted by ${author}`}
        </AppText>
      </View>
      <View style={styles.figures}>
        {ownPosition && (
          <AppText variant="bodyStrong">{formatRelativePosition(ownPosition, hazard)}</AppText>
        )}
        <AppText variant="secondary" color="muted">
          {formatTimeLeft(hazard.expiresAtMs - nowMs)}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
