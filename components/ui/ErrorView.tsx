import type { ReactElement } from 'react';

import { isConnectionError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from './EmptyView';
import { OfflineView } from './OfflineView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  if (isConnectionError(error)) {
    return <OfflineView onRetry={onRetry} />;
  }
  return (
    <EmptyView
      drawing={<EmptyDrawing name="error" />}
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
