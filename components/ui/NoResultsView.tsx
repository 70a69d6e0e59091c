import type { ReactElement } from 'react';

import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView, type EmptyViewProps } from './EmptyView';

export function NoResultsView(props: Partial<EmptyViewProps>): ReactElement {
  return (
    <EmptyView
      drawing={<EmptyDrawing name="noResults" />}
      title="No matches"
      message="Check the spelling or try fewer words."
      {...props}
    />
  );
}
