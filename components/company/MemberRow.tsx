import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROLE_DETAILS, DEACTIVATED_APPEARANCE } from '../../constants/users';
import { useCurrentUser } from '../../hooks/useSession';
import type { UserResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

export function MemberRow({ member }: { member: UserResponse }): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.id;
  return (
    <Panel variant="list">
      <ListRow
        leading={<InitialsAvatar name={member.name} size={40} />}
        title={member.name}
        subtitle={joinDetails(
          member.role && ROLE_DETAILS[member.role].label,
          isCurrentUser && 'You',
        )}
        trailing={
          member.status === 'inactive' ? <StatusTag {...DEACTIVATED_APPEARANCE} /> : undefined
        }
        onPress={() => router.navigate(`/company/people/${member.id}`)}
      />
    </Panel>
  );
}
