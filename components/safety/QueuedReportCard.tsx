import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useAllAssets } from '../../hooks/useAssets';
import type { QueueItem } from '../../services/queue/queueItem';
import { formatPhotoCount } from '../../utils/safetyLabels';
import { QueueStateBadge } from '../queue/QueueStateBadge';
import { ReportCard } from './ReportCard';

/** Opens the upload queue, which has the report's progress and its Retry. */
export function QueuedReportCard({ item }: { item: QueueItem<'safety'> }): ReactElement {
  const router = useRouter();
  const asset = useAllAssets().data?.find(({ id }) => id === item.payload.answers.asset_id);
  return (
    <ReportCard
      report={{ ...item.payload, unitNumber: asset?.unitNumber }}
      details={formatPhotoCount(item.photos.length)}
      badge={<QueueStateBadge item={item} />}
      onPress={() => router.navigate('/queue')}
    />
  );
}
