import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../constants/theme';
import { formatJobUnits, type JobCardFields } from '../../utils/jobLabels';
import { formatMoney } from '../../utils/money';
import { formatShortName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { InitialsAvatar } from '../ui/InitialsAvatar';

const AVATAR_SIZE = 28;

interface JobDriverRowProps {
  job: JobCardFields;
  rateVariant?: TextVariant;
}

/** Who hauls the load, with which units and at what rate. */
export function JobDriverRow({ job, rateVariant = 'bodyStrong' }: JobDriverRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {job.driverName ? (
        <InitialsAvatar name={job.driverName} size={AVATAR_SIZE} />
      ) : (
        <AppIcon name="person-circle-outline" size={AVATAR_SIZE} color="outline" />
      )}
      <AppText variant="secondary" color="muted" numberOfLines={2} style={styles.driver}>
        {job.driverName
          ? joinDetails(formatShortName(job.driverName), formatJobUnits(job))
          : 'No driver'}
      </AppText>
      {job.rate !== null && <AppText variant={rateVariant}>{formatMoney(job.rate)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  driver: { flex: 1 },
});
