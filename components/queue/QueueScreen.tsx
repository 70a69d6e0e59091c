import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsentItems } from '../../hooks/useQueue';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/text';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { Notice } from '../ui/Notice';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { QueueItemCard } from './QueueItemCard';

export function QueueScreen(): ReactElement {
  const { queue } = useServices();
  const items = useUnsentItems();
  const isOnline = useIsOnline();
  const subtitle =
    items.length > 0 ? `${formatCount(items.length, 'item')} saved on this phone` : undefined;

  return (
    <ScreenContainer header={<DetailHeader title="Upload queue" subtitle={subtitle} />}>
      <ScrollContent onRefresh={() => void queue.flush()}>
        {items.length === 0 && (
          <EmptyView
            drawing={<EmptyDrawing name="allSent" />}
            title="Everything is sent"
            message="Waybills, signatures and reports made with no signal wait here, then send by themselves."
          />
        )}
        {items.length > 0 && !isOnline && (
          <Notice
            tone="info"
            icon="cloud-upload-outline"
            message="Keep working. These send by themselves when you have signal."
          />
        )}
        {items.map((item, index) => (
          <QueueItemCard key={item.clientId} item={item} earlierItems={items.slice(0, index)} />
        ))}
      </ScrollContent>
    </ScreenContainer>
  );
}
