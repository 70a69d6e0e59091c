import type { ReactElement, ReactNode } from 'react';

import { DetailHeader } from './DetailHeader';
import { hasUsableData, QueryView, type QueryState } from './QueryView';
import { ScreenContainer } from './ScreenContainer';

interface QueryScreenProps<Data> {
  /** The header's title until the data has loaded. */
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactElement;
}

/** A `QueryView` for a pushed screen whose header and footer also depend on the data. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton,
  children,
}: QueryScreenProps<Data>): ReactElement {
  return hasUsableData(query) ? (
    children(query.data)
  ) : (
    <ScreenContainer header={<DetailHeader title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </ScreenContainer>
  );
}
