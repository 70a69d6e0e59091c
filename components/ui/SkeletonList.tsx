import type { ReactElement } from 'react';

import { radii } from '../../constants/theme';
import { Panel } from './Panel';
import { SkeletonBlock } from './SkeletonBlock';
import { ListRowSkeleton, SkeletonGroup, SkeletonRow } from './skeletonParts';

interface SkeletonListProps {
  count?: number;
  /** `row` is a square with two lines; `card` is a badge, a title and several lines. */
  shape?: 'row' | 'card';
}

function CardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRow>
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width={88} height={22} radius={radii.pill} />
      </SkeletonRow>
      <SkeletonBlock width="60%" height={20} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="65%" />
    </>
  );
}

export function SkeletonList({ count = 4, shape = 'row' }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>{shape === 'row' ? <ListRowSkeleton /> : <CardSkeleton />}</Panel>
      ))}
    </SkeletonGroup>
  );
}
