import type { ReactElement } from 'react';

import type { IconName } from '../../constants/theme';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import { Panel } from './Panel';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

/** A menu. It calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <Panel variant="list">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : undefined}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </Panel>
    </BottomSheet>
  );
}
