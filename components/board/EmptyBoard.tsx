import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useJobHistory } from '../../hooks/useJobs';
import { getPagedItems } from '../../services/queries/paging';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { SkeletonList } from '../ui/SkeletonList';
import { FirstSteps } from './FirstSteps';

/** Distinguishes a new company from one whose jobs are all finished. */
export function EmptyBoard(): ReactElement {
  const router = useRouter();
  const finishedJobs = useJobHistory({ isFinished: true, limit: 1 });

  if (finishedJobs.isPending) {
    return <SkeletonList count={3} />;
  }
  if (getPagedItems(finishedJobs.data).length > 0) {
    return (
      <EmptyView
        drawing={<EmptyDrawing name="noJobs" />}
        title="The Board is clear"
        message="Every job is finished and in the history."
        action={{
          label: 'View history',
          variant: 'outline',
          onPress: () => router.navigate('/history'),
        }}
      />
    );
  }
  return (
    <>
      <EmptyView drawing={<EmptyDrawing name="noJobs" />} title="No jobs yet — create one" />
      <FirstSteps />
    </>
  );
}
