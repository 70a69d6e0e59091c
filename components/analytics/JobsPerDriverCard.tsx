import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DriverJobCount } from '../../services/api/generated';
import { formatInteger } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ChartCard } from './ChartCard';

const INITIAL_DRIVER_COUNT = 10;
const DRIVER_COUNT_INCREMENT = 50;

/** `drivers` is sorted by descending count. */
export function JobsPerDriverCard({ drivers }: { drivers: DriverJobCount[] }): ReactElement {
  const { colors } = useAppTheme();
  const [visibleCount, setVisibleCount] = useState(INITIAL_DRIVER_COUNT);
  const highestCount = drivers[0]?.count ?? 0;

  return (
    <ChartCard title="Jobs per driver" note={formatCount(drivers.length, 'driver')}>
      {drivers.length === 0 && (
        <AppText variant="secondary" color="muted">
          None of these jobs has a driver yet.
        </AppText>
      )}
      {drivers.slice(0, visibleCount).map(({ driverId, driverName, count }) => (
        <View
          key={driverId}
          accessible
          aria-label={`${driverName}: ${formatCount(count, 'job')}`}
          style={styles.row}
        >
          <AppText variant="secondary" numberOfLines={2} style={styles.name}>
            {driverName}
          </AppText>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * count) / highestCount}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
          <AppText variant="secondaryStrong" isTabular align="right" style={styles.count}>
            {formatInteger(count)}
          </AppText>
        </View>
      ))}
      {drivers.length > visibleCount && (
        <ActionButton
          variant="text"
          label="Show more drivers"
          onPress={() => setVisibleCount(visibleCount + DRIVER_COUNT_INCREMENT)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '40%' },
  track: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill },
  count: { minWidth: 32 },
});
