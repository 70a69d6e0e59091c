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
      message="It may have been removed or reassigned, or it isn’t shared with you."
      action={{ label: 'Close', variant: 'outline', onPress: goBack }}
      {...props}
    />
  );
}
