import type { ReactElement } from 'react';

import { ROLE_DETAILS } from '../../constants/users';
import type { UserRole } from '../../services/api/generated';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

const ROLE_ORDER: UserRole[] = ['driver', 'office', 'admin'];

interface RolePickerProps {
  value: UserRole | null;
  onChange: (role: UserRole) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  return (
    <Panel variant="list">
      {ROLE_ORDER.map((role) => {
        const { label, description, icon } = ROLE_DETAILS[role];
        return (
          <ListRow
            key={role}
            icon={icon}
            title={label}
            subtitle={description}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        );
      })}
    </Panel>
  );
}
