import type { ReactElement } from 'react';

import { EmptyView, type EmptyViewProps } from './EmptyView';

export function NoResultsView(props: Partial<EmptyViewProps>): ReactElement {
  return (
    <EmptyView
      icon="search-outline"
      title="No matches"
      message="Check the spelling or try fewer words."
      {...props}
    />
  );
}
