import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DriverResponse } from '../../services/api/generated';
import { describeAssignedJobs } from '../../utils/driverLabels';
import { formatJobUnits } from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { getDriverAppearance } from './driverAppearance';

interface DriverCardProps {
  driver: DriverResponse;
  nowMs: number;
  onPress: () => void;
}

export function DriverCard({ driver, nowMs, onPress }: DriverCardProps): ReactElement {
  const { name, job } = driver;
  const details = job
    ? [joinDetails(`#${job.ticketNumber}`, job.loadDesc), formatJobUnits(job)]
    : [describeAssignedJobs(driver)];

  return (
    <Panel onPress={onPress} contentStyle={styles.row}>
      <InitialsAvatar name={name} size={44} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.texts}>
            {name}
          </AppText>
          <StatusTag {...getDriverAppearance(driver, nowMs)} />
        </View>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary" color="muted" numberOfLines={1}>
            {detail}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
