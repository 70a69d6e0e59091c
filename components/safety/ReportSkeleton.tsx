import type { ReactElement } from 'react';

import { Panel } from '../ui/Panel';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import {
  LabelValueRowsSkeleton,
  ListRowSkeleton,
  SectionHeadingSkeleton,
  SkeletonGroup,
  TitleWithStatusSkeleton,
} from '../ui/skeletonParts';

export function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Panel>
        <TitleWithStatusSkeleton />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Panel>
      <Panel>
        <ListRowSkeleton />
        <ListRowSkeleton />
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <LabelValueRowsSkeleton />
      </Panel>
    </SkeletonGroup>
  );
}
