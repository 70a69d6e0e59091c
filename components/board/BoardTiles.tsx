import type { ReactElement } from 'react';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import { radii } from '../../constants/theme';
import type { BoardSection } from '../../hooks/useBoard';
import type { JobGroup } from '../../services/api/generated';
import { formatInteger } from '../../utils/numbers';
import { ColumnRow } from '../ui/ColumnRow';
import { CountTile } from '../ui/CountTile';
import { SkeletonBlock } from '../ui/SkeletonBlock';

const TILE_ROWS: JobGroup[][] = [
  ['open', 'assigned'],
  ['in_progress', 'awaiting_approval'],
];

interface BoardTilesProps {
  sections: readonly BoardSection[];
  selectedGroup: JobGroup | null;
  onSelectGroup: (group: JobGroup | null) => void;
}

export function BoardTiles({
  sections,
  selectedGroup,
  onSelectGroup,
}: BoardTilesProps): ReactElement[] {
  return TILE_ROWS.map((groups) => (
    <ColumnRow key={groups[0]}>
      {groups.map((group) => (
        <CountTile
          key={group}
          {...JOB_STATUS_APPEARANCES[group]}
          value={formatInteger(sections.find((section) => section.group === group)?.count ?? 0)}
          isSelected={group === selectedGroup}
          onPress={() => onSelectGroup(group === selectedGroup ? null : group)}
        />
      ))}
    </ColumnRow>
  ));
}

export function BoardTilesSkeleton(): ReactElement[] {
  return TILE_ROWS.map((groups) => (
    <ColumnRow key={groups[0]}>
      {groups.map((group) => (
        <SkeletonBlock key={group} height={70} radius={radii.card} />
      ))}
    </ColumnRow>
  ));
}
