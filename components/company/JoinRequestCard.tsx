import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDeclineJoinRequest, useUpdateUser } from '../../hooks/useUsers';
import type { UserResponse, UserRole } from '../../services/api/generated';
import { ActionButton } from '../ui/ActionButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { MutationSheet } from '../ui/MutationSheet';
import { Panel } from '../ui/Panel';
import { RolePicker } from './RolePicker';

export function JoinRequestCard({ applicant }: { applicant: UserResponse }): ReactElement {
  const { id, name, email } = applicant;
  const approval = useUpdateUser(id);
  const refusal = useDeclineJoinRequest(id);
  const [role, setRole] = useState<UserRole>('driver');
  const [openSheet, setOpenSheet] = useState<'approve' | 'decline' | null>(null);

  return (
    <>
      <Panel
        variant="list"
        borderTone="warning"
        footer={
          <View style={styles.actions}>
            <ActionButton
              variant="outline"
              label="Decline"
              accessibilityLabel={`Decline ${name}`}
              isCompact
              shouldGrow
              onPress={() => setOpenSheet('decline')}
            />
            <ActionButton
              label="Approve"
              accessibilityLabel={`Approve ${name}`}
              icon="checkmark"
              isCompact
              shouldGrow
              onPress={() => setOpenSheet('approve')}
            />
          </View>
        }
      >
        <ListRow leading={<InitialsAvatar name={name} size={40} />} title={name} subtitle={email} />
      </Panel>
      <MutationSheet
        isVisible={openSheet === 'approve'}
        title={`Choose a role for ${name}`}
        confirmLabel="Approve"
        successMessage={`${name} approved`}
        mutation={approval}
        input={{ role, status: 'active' }}
        onClose={() => setOpenSheet(null)}
      >
        <RolePicker value={role} onChange={setRole} />
      </MutationSheet>
      <MutationSheet
        isVisible={openSheet === 'decline'}
        title={`Decline ${name}?`}
        message="They won’t see any of your company’s work. They can ask again with the code."
        confirmLabel="Decline"
        successMessage="Request declined"
        isDestructive
        mutation={refusal}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
