import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type IconName, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { NotificationType } from '../../services/api/generated';
import { AppText } from '../ui/AppText';
import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';

type RowType = NotificationType | 'upload_rejected';

const TYPE_ICONS: Record<RowType, { icon: IconName; tone?: Tone }> = {
  job_assigned: { icon: 'clipboard' },
  job_updated: { icon: 'create', tone: 'neutral' },
  permit_status: { icon: 'document-text', tone: 'info' },
  hazard: { icon: 'warning', tone: 'warning' },
  safety: { icon: 'shield', tone: 'danger' },
  waybill_submitted: { icon: 'receipt', tone: 'review' },
  waybill_reviewed: { icon: 'receipt', tone: 'review' },
  join_requested: { icon: 'person-add', tone: 'success' },
  upload_rejected: { icon: 'cloud-offline', tone: 'danger' },
};

interface NotificationRowProps {
  type: RowType;
  title: string;
  body: string;
  caption: string;
  isUnread: boolean;
  onPress: () => void;
}

export function NotificationRow({
  type,
  title,
  body,
  caption,
  isUnread,
  onPress,
}: NotificationRowProps): ReactElement {
  const { tones } = useAppTheme();
  const isRejection = type === 'upload_rejected';
  return (
    <Panel
      accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${caption}`}
      borderTone={isRejection ? 'danger' : undefined}
      contentStyle={styles.row}
      onPress={onPress}
    >
      <IconSquare {...TYPE_ICONS[type]} />
      <View style={styles.texts}>
        <AppText variant={isUnread || isRejection ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="secondary" color={isUnread ? 'text' : 'muted'} numberOfLines={4}>
          {body}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={[styles.marker, isUnread && { backgroundColor: tones.info.border }]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
  caption: { marginTop: spacing.xxs },
  marker: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
});
