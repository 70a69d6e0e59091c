import type { ReactElement } from 'react';

import { useDeleteAccount } from '../../hooks/useAccount';
import { useUnsentItems } from '../../hooks/useQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { formatCount } from '../../utils/text';
import { BottomSheet } from '../ui/BottomSheet';
import { MutationSheet, type SheetVisibilityProps } from '../ui/MutationSheet';
import { Notice } from '../ui/Notice';

export function DeleteAccountSheet(props: SheetVisibilityProps): ReactElement {
  const { status } = useCurrentUser();
  const deletion = useDeleteAccount();
  const unsentCount = useUnsentItems().length;

  if (unsentCount > 0) {
    return (
      <BottomSheet {...props} title="Send your work first">
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'item')} not sent yet`}
          message={
            status === 'active'
              ? 'You can delete your account once your upload queue is empty.'
              : 'Ask an admin to reactivate you so that your work can send. Then you can delete your account.'
          }
        />
      </BottomSheet>
    );
  }
  return (
    <MutationSheet
      {...props}
      title="Delete your account?"
      message="This erases your email, phone, password and position, and can’t be undone. Tickets and safety reports stay with the company as its records."
      confirmLabel="Delete account"
      successMessage="Account deleted"
      isDestructive
      mutation={deletion}
    />
  );
}
