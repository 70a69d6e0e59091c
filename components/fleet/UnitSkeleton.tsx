import type { ReactElement } from 'react';

import { Panel } from '../ui/Panel';
import { Separator } from '../ui/Separator';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import {
  LabelValueRowsSkeleton,
  ListRowSkeleton,
  SectionHeadingSkeleton,
  SkeletonGroup,
} from '../ui/skeletonParts';

export function UnitSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Panel>
        <ListRowSkeleton leading={<SkeletonBlock width={112} height={90} />} />
        <Separator />
        <LabelValueRowsSkeleton />
      </Panel>
      <SectionHeadingSkeleton />
      <Panel>
        <ListRowSkeleton />
      </Panel>
      <Panel>
        <ListRowSkeleton />
      </Panel>
    </SkeletonGroup>
  );
}
