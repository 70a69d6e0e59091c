import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import { useBoard } from '../../hooks/useBoard';
import type { JobGroup } from '../../services/api/generated';
import { EmptyView } from '../ui/EmptyView';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SkeletonList } from '../ui/SkeletonList';
import { BoardHeader } from './BoardHeader';
import { buildBoardRows } from './boardRows';
import { BoardRowView } from './BoardRowView';
import { BoardTiles, BoardTilesSkeleton } from './BoardTiles';
import { EmptyBoard } from './EmptyBoard';

export function BoardScreen(): ReactElement {
  const router = useRouter();
  const { query, sections, refetch } = useBoard();
  const [pressedGroup, setPressedGroup] = useState<JobGroup | null>(null);

  const hasJobs = sections.some((section) => section.count > 0);
  const selectedGroup = hasJobs ? pressedGroup : null;
  const rows = buildBoardRows(
    sections.filter(({ group }) => selectedGroup === null || group === selectedGroup),
  );
  const clearFilter = (): void => setPressedGroup(null);

  return (
    <ScreenContainer header={<BoardHeader />}>
      <PagedList
        query={{ ...query, refetch }}
        items={rows}
        getItemKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) => (
          <BoardRowView row={row} onClearFilter={selectedGroup ? clearFilter : undefined} />
        )}
        header={
          hasJobs && (
            <BoardTiles
              sections={sections}
              selectedGroup={selectedGroup}
              onSelectGroup={setPressedGroup}
            />
          )
        }
        skeleton={
          <>
            <BoardTilesSkeleton />
            <SkeletonList shape="card" count={3} />
          </>
        }
        emptyView={
          selectedGroup ? (
            <EmptyGroup group={selectedGroup} onClearFilter={clearFilter} />
          ) : (
            <EmptyBoard />
          )
        }
        hasFloatingButton
      />
      <FloatingButton label="New job" onPress={() => router.navigate('/jobs/new')} />
    </ScreenContainer>
  );
}

function EmptyGroup({
  group,
  onClearFilter,
}: {
  group: JobGroup;
  onClearFilter: () => void;
}): ReactElement {
  const { label, icon, tone } = JOB_STATUS_APPEARANCES[group];
  return (
    <EmptyView
      icon={icon}
      tone={tone === 'neutral' ? undefined : tone}
      title={`Nothing under ${label}`}
      message="A job with a problem is listed under Needs attention instead."
      action={{ label: 'Show all jobs', variant: 'outline', onPress: onClearFilter }}
    />
  );
}
