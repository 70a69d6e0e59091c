import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ASSET_TYPE_LABELS } from '../../constants/assets';
import { useAsset, useAssetAssignments } from '../../hooks/useAssets';
import type { AssetResponse } from '../../services/api/generated';
import { getPagedItems } from '../../services/queries/paging';
import { ActionBar } from '../ui/ActionBar';
import { ActionButton } from '../ui/ActionButton';
import { DetailHeader } from '../ui/DetailHeader';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SectionHeading } from '../ui/SectionHeading';
import { AssignmentCard } from './AssignmentCard';
import { UnitChangeSheet, type UnitChange } from './UnitChangeSheet';
import { UnitOverview } from './UnitOverview';
import { UnitSkeleton } from './UnitSkeleton';

interface UnitDetailProps {
  asset: AssetResponse;
  refetchAsset: () => unknown;
}

function UnitDetail({ asset, refetchAsset }: UnitDetailProps): ReactElement {
  const router = useRouter();
  const historyQuery = useAssetAssignments(asset.id);
  const [change, setChange] = useState<UnitChange | null>(null);

  return (
    <>
      <PagedList
        query={{
          ...historyQuery,
          // The enclosing QueryView already says when saved data could not be updated.
          error: historyQuery.data ? null : historyQuery.error,
          refetch: () => Promise.all([refetchAsset(), historyQuery.refetch()]),
        }}
        items={getPagedItems(historyQuery.data)}
        getItemKey={({ id }) => id}
        renderItem={(assignment) => <AssignmentCard assignment={assignment} />}
        header={
          <>
            <UnitOverview asset={asset} onRequestChange={setChange} />
            <SectionHeading title="Assignment history" />
          </>
        }
        emptyView={
          <Panel variant="list">
            <ListRow
              icon="time-outline"
              title="No jobs yet"
              subtitle="Each load it hauls is listed here."
            />
          </Panel>
        }
      />
      <ActionBar>
        {asset.status === 'retired' && (
          <ActionButton variant="outline" label="Restore" onPress={() => setChange('restore')} />
        )}
        {asset.status === 'available' && (
          <ActionButton variant="outline" label="Retire" onPress={() => setChange('retire')} />
        )}
        <ActionButton
          label="Edit unit"
          icon="create-outline"
          shouldGrow
          onPress={() => router.navigate(`/units/${asset.id}/edit`)}
        />
      </ActionBar>
      {change && <UnitChangeSheet asset={asset} change={change} onClose={() => setChange(null)} />}
    </>
  );
}

export function UnitDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAsset(id);
  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={query.data?.unitNumber ?? 'Unit'}
          subtitle={query.data && ASSET_TYPE_LABELS[query.data.type]}
        />
      }
    >
      <QueryView query={query} skeleton={<UnitSkeleton />}>
        {(asset) => <UnitDetail asset={asset} refetchAsset={query.refetch} />}
      </QueryView>
    </ScreenContainer>
  );
}
