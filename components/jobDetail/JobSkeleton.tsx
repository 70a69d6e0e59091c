import type { ReactElement } from 'react';

import { Panel } from '../ui/Panel';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import {
  LabelValueRowsSkeleton,
  ListRowSkeleton,
  RouteStopsSkeleton,
  SectionHeadingSkeleton,
  SkeletonGroup,
  TitleWithStatusSkeleton,
} from '../ui/skeletonParts';

export function JobSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Panel>
        <TitleWithStatusSkeleton />
        <SkeletonBlock width="60%" />
        <RouteStopsSkeleton />
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <ListRowSkeleton />
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <LabelValueRowsSkeleton />
      </Panel>
    </SkeletonGroup>
  );
}
