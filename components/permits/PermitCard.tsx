import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import type { PermitResponse } from '../../services/api/generated';
import { PERMIT_STATUS_ORDER } from '../../services/api/generated/rules';
import { formatExceededValue } from '../../utils/oversize';
import {
  countCompletedSteps,
  getPermitAppearance,
  getPermitFlags,
  getRollingFlags,
} from '../../utils/permitLabels';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { StepProgress } from '../ui/StepProgress';
import { StateSquare } from './StateSquare';

export function PermitCard({ permit }: { permit: PermitResponse }): ReactElement {
  const timeZone = useCompanyTimeZone();
  const { job } = permit;
  const [oversizeReason] = permit.exceededLegalLimits.map(formatExceededValue);

  return (
    <Panel
      flags={[...getPermitFlags(permit), ...getRollingFlags(permit)]}
      onPress={() => router.navigate(`/permits/${permit.id}`)}
    >
      <View style={styles.row}>
        <StateSquare state={permit.state} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {joinDetails(`#${job.ticketNumber}`, job.loadDesc)}
          </AppText>
          <AppText variant="secondary" color="muted">
            {joinDetails(
              formatDateTime(job.scheduledAt, timeZone),
              permit.blanket ? 'Blanket permit' : oversizeReason,
            )}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <StepProgress
            stepCount={PERMIT_STATUS_ORDER.length}
            completedCount={countCompletedSteps(permit.status)}
          />
        </View>
        <StatusTag {...getPermitAppearance(permit)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
