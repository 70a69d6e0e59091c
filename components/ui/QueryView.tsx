import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isUnavailableError } from '../../services/api/apiError';
import { ActionButton } from './ActionButton';
import { ErrorView } from './ErrorView';
import { FlagStrip } from './FlagStrip';
import { SkeletonList } from './SkeletonList';
import { UnavailableView } from './UnavailableView';

/** The part of a TanStack Query result that decides which state is shown. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

/** Saved data is hidden once the server says that the record is missing or forbidden. */
export function hasUsableData<Data>(
  query: QueryState<Data>,
): query is QueryState<Data> & { data: Data } {
  return query.data !== undefined && !isUnavailableError(query.error);
}

/** What a query without usable data shows. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: ReactNode;
}): ReactNode {
  if (isUnavailableError(query.error)) {
    return <UnavailableView />;
  }
  return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton;
}

/** Hidden while offline, when the offline banner already explains why data is not updating. */
export function RefreshFailureStrip({ query }: { query: QueryState }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || !hasUsableData(query) || !query.error || query.fetchStatus !== 'idle') {
    return null;
  }
  return (
    <FlagStrip
      tone="warning"
      icon="cloud-offline"
      label="Couldn’t update. Showing saved data."
      action={<ActionButton variant="text" label="Retry" onPress={query.refetch} />}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Set inside `ScrollContent` or a sheet, where the skeleton needs no screen margins. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline, error and unavailable states, or `children` with its data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList shape="card" count={3} />,
  isInline = false,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (!hasUsableData(query)) {
    return (
      <QueryFallback
        query={query}
        skeleton={<View style={[styles.skeleton, !isInline && styles.margins]}>{skeleton}</View>}
      />
    );
  }
  return (
    <>
      <RefreshFailureStrip query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
  margins: { padding: spacing.lg },
});
