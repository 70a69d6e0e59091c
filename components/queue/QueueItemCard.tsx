import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type IconName, type Tone } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getQueueItemProblem, getQueueItemTitle } from '../../services/queue/describeQueueItem';
import type { QueueItem, QueueItemKind, QueueItemState } from '../../services/queue/queueItem';
import { isHeldBack } from '../../services/queue/selectNextItem';
import { formatDateTime } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';
import { PhotoProgress } from './PhotoProgress';
import { QueueItemActions } from './QueueItemActions';
import { QueueStateBadge } from './QueueStateBadge';

const KIND_ICONS: Record<QueueItemKind, IconName> = {
  accept: 'navigate',
  waybill: 'camera',
  signature: 'pencil',
  hazard: 'warning',
  safety: 'shield-checkmark',
};

const PROBLEM_TONES: Partial<Record<QueueItemState, Tone>> = {
  failed: 'warning',
  rejected: 'danger',
};

interface QueueItemCardProps {
  item: QueueItem;
  earlierItems: readonly QueueItem[];
}

function getWaitingReason({ item, earlierItems }: QueueItemCardProps): string | null {
  if (isHeldBack(item, earlierItems)) {
    return 'Sends after this job’s earlier step.';
  }
  return item.retryDelayMs === null ? null : 'Couldn’t get through. It will try again by itself.';
}

export function QueueItemCard({ item, earlierItems }: QueueItemCardProps): ReactElement {
  const timeZone = useCompanyTimeZone();
  const waitingReason = useIsOnline() ? getWaitingReason({ item, earlierItems }) : null;
  const problemTone = PROBLEM_TONES[item.state];

  return (
    <Panel borderTone={problemTone}>
      <View style={styles.heading}>
        <IconSquare icon={KIND_ICONS[item.kind]} tone={problemTone} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{getQueueItemTitle(item)}</AppText>
          <AppText variant="secondary" color="muted">
            {formatDateTime(item.createdAtMs, timeZone)}
          </AppText>
        </View>
        <QueueStateBadge item={item} />
      </View>
      {'photos' in item && item.photos.length > 0 && <PhotoProgress item={item} />}
      {waitingReason !== null && (
        <AppText variant="secondary" color="muted">
          {waitingReason}
        </AppText>
      )}
      {problemTone && (
        <>
          <AppText variant="secondaryStrong" tone={problemTone}>
            {getQueueItemProblem(item)}
          </AppText>
          <QueueItemActions item={item} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
