import type { ReactElement } from 'react';

import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from './EmptyView';

export function OfflineView({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyView
      drawing={<EmptyDrawing name="offline" />}
      title="No connection"
      message="This isn’t saved on your phone yet. It will load when you have signal."
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
