import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROLE_DETAILS, DEACTIVATED_APPEARANCE } from '../../constants/users';
import { useUpdateUser, useUsers } from '../../hooks/useUsers';
import type { UserResponse, UserRole } from '../../services/api/generated';
import { UnavailableScreen } from '../shell/UnavailableScreen';
import { CallButton } from '../ui/CallButton';
import { DetailHeader } from '../ui/DetailHeader';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { MutationSheet } from '../ui/MutationSheet';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { QueryScreen } from '../ui/QueryScreen';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonList } from '../ui/SkeletonList';
import { RolePicker } from './RolePicker';

function MemberDetails({ member }: { member: UserResponse }): ReactElement {
  const { id, name, email, phone, role, status } = member;
  const userUpdate = useUpdateUser(id);
  const [nextRole, setNextRole] = useState<UserRole>('driver');
  const [openSheet, setOpenSheet] = useState<'role' | 'deactivate' | 'reactivate' | null>(null);
  const sheetProps = { mutation: userUpdate, onClose: () => setOpenSheet(null) };
  const isActive = status === 'active';
  const driverJobsNotice = isActive && role === 'driver' && (
    <Notice
      tone="warning"
      message="Their assigned jobs go back to Open, and any job in progress is flagged on the Board."
    />
  );

  function selectRole(selectedRole: UserRole): void {
    if (selectedRole !== role) {
      setNextRole(selectedRole);
      setOpenSheet('role');
    }
  }

  return (
    <ScreenContainer header={<DetailHeader title="Manage person" />}>
      <ScrollContent>
        <Panel variant="list" flags={isActive ? [] : [DEACTIVATED_APPEARANCE]}>
          <ListRow
            leading={<InitialsAvatar name={name} size={56} />}
            title={name}
            subtitle={phone ? `${email}\n${phone}` : email}
            trailing={phone ? <CallButton name={name} phone={phone} /> : null}
          />
        </Panel>
        <SectionHeading title="Role" />
        <RolePicker value={role} onChange={selectRole} />
        <SectionHeading title="Access" />
        <Panel variant="list">
          {isActive ? (
            <ListRow
              icon="remove-circle"
              tone="danger"
              title="Deactivate"
              trailing={null}
              onPress={() => setOpenSheet('deactivate')}
            />
          ) : (
            <ListRow
              icon="checkmark-circle"
              title="Reactivate"
              trailing={null}
              onPress={() => setOpenSheet('reactivate')}
            />
          )}
        </Panel>
      </ScrollContent>
      <MutationSheet
        {...sheetProps}
        isVisible={openSheet === 'role'}
        title={`Change ${name} to ${ROLE_DETAILS[nextRole].label}?`}
        message={`${ROLE_DETAILS[nextRole].description}. It applies at once.`}
        confirmLabel="Change role"
        successMessage="Role changed"
        input={{ role: nextRole }}
      >
        {driverJobsNotice}
      </MutationSheet>
      <MutationSheet
        {...sheetProps}
        isVisible={openSheet === 'deactivate'}
        title={`Deactivate ${name}?`}
        message="They lose access at once. Their tickets and reports stay, and you can reactivate them later."
        confirmLabel="Deactivate"
        successMessage={`${name} deactivated`}
        isDestructive
        input={{ status: 'inactive' }}
      >
        {driverJobsNotice}
      </MutationSheet>
      <MutationSheet
        {...sheetProps}
        isVisible={openSheet === 'reactivate'}
        title={`Reactivate ${name}?`}
        message="They get their access back, and anything waiting on their phone sends."
        confirmLabel="Reactivate"
        successMessage={`${name} reactivated`}
        input={{ status: 'active' }}
      />
    </ScreenContainer>
  );
}

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Manage person" query={useUsers()} skeleton={<SkeletonList />}>
      {(users) => {
        const member = users.find((user) => user.id === id && user.status !== 'pending');
        return member ? <MemberDetails member={member} /> : <UnavailableScreen />;
      }}
    </QueryScreen>
  );
}
