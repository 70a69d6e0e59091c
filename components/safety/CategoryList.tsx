import type { ReactElement } from 'react';

import { SAFETY_CATEGORY_APPEARANCES, SAFETY_REPORT_APPEARANCES } from '../../constants/safety';
import { useSafetyDraft } from '../../hooks/useSafetyDraft';
import { SafetyCategory } from '../../services/api/generated';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

interface CategoryListProps {
  onSelect: (category: SafetyCategory) => void;
}

function CategoryRow({
  category,
  onSelect,
}: CategoryListProps & { category: SafetyCategory }): ReactElement {
  const { label, description, icon, tone } = SAFETY_CATEGORY_APPEARANCES[category];
  const draft = useSafetyDraft(category);
  return (
    <ListRow
      title={label}
      subtitle={draft ? 'Tap to finish it' : description}
      leading={<IconSquare icon={icon} tone={tone} />}
      trailing={draft && <StatusTag {...SAFETY_REPORT_APPEARANCES.draft} />}
      onPress={() => onSelect(category)}
    />
  );
}

export function CategoryList({ onSelect }: CategoryListProps): ReactElement {
  return (
    <Panel variant="list">
      {Object.values(SafetyCategory).map((category) => (
        <CategoryRow key={category} category={category} onSelect={onSelect} />
      ))}
    </Panel>
  );
}
