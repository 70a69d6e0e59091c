import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAFETY_CATEGORY_APPEARANCES } from '../../constants/safety';
import { spacing, type StatusAppearance } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { formatReportTitle, type SafetyReportContent } from '../../utils/safetyLabels';
import { formatDateTime } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';

interface ReportCardProps {
  report: SafetyReportContent;
  details: string;
  badge: ReactElement;
  flags?: StatusAppearance[];
  onPress: () => void;
}

/** The layout shared by queued and sent reports. */
export function ReportCard({
  report,
  details,
  badge,
  flags = [],
  onPress,
}: ReportCardProps): ReactElement {
  const { icon, tone } = SAFETY_CATEGORY_APPEARANCES[report.category];
  const submittedTime = formatDateTime(report.submittedAt, useCompanyTimeZone());
  return (
    <Panel
      borderTone={flags[0]?.tone}
      flags={flags}
      contentStyle={styles.content}
      onPress={onPress}
    >
      <View style={styles.row}>
        <IconSquare icon={icon} tone={tone} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {formatReportTitle(report)}
          </AppText>
          <AppText variant="secondary" color="muted">
            {submittedTime}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" numberOfLines={2}>
        {String(report.answers.description)}
      </AppText>
      <View style={styles.row}>
        <AppText variant="secondary" color="muted" numberOfLines={1} style={styles.fill}>
          {details}
        </AppText>
        {badge}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
