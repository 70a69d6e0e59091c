import type { ComponentProps, ReactElement } from 'react';

import type { StatusAppearance } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import type { Availability } from '../../utils/unitAvailability';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

type UnitChoiceCardProps = ComponentProps<typeof ListRow> & Partial<Availability>;

/** A unit or a preset, with the reason when it cannot be chosen. */
export function UnitChoiceCard({
  isSelectable = true,
  note,
  ...rowProps
}: UnitChoiceCardProps): ReactElement {
  const noteAppearance: Omit<StatusAppearance, 'label'> = isSelectable
    ? { tone: 'info', icon: 'swap-horizontal' }
    : { tone: 'neutral', icon: 'lock-closed' };
  return (
    <Panel
      variant="list"
      borderTone={rowProps.isSelected ? 'info' : undefined}
      flags={note ? [{ ...noteAppearance, label: note }] : []}
    >
      <ListRow
        {...rowProps}
        accessibilityLabel={joinDetails(rowProps.title, rowProps.subtitle, note)}
        isDisabled={!isSelectable}
      />
    </Panel>
  );
}
