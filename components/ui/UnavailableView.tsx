import type { ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView, type EmptyViewProps } from './EmptyView';

export function UnavailableView(props: Partial<EmptyViewProps>): ReactElement {
  const goBack = useGoBack();
  return (
    <EmptyView
      drawing={<EmptyDrawing name="unavailable" />}
      title="No longer available"
      message="It was removed, or you don’t have access to it."
      action={{ label: 'Close', variant: 'outline', onPress: goBack }}
      {...props}
    />
  );
}
