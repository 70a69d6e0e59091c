import type { ReactElement } from 'react';

import { sizes } from '../../constants/theme';
import { Panel } from './Panel';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './skeletonParts';

export function FormSkeleton({ fieldCount = 6 }: { fieldCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Panel>
        {Array.from({ length: fieldCount }, (_, index) => (
          <SkeletonBlock key={index} height={sizes.input} />
        ))}
      </Panel>
    </SkeletonGroup>
  );
}
