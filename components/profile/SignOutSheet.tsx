import type { ReactElement } from 'react';

import { useUnsentItems } from '../../hooks/useQueue';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/text';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { SheetVisibilityProps } from '../ui/MutationSheet';
import { Notice } from '../ui/Notice';

export function SignOutSheet(props: SheetVisibilityProps): ReactElement {
  const { session } = useServices();
  const unsentCount = useUnsentItems().length;

  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      message="You’ll need your password and a signal to sign back in."
      confirmLabel="Sign out"
      onConfirm={session.signOut}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'item')} not sent yet`}
          message="Your queue stays on this phone and sends when you sign in again."
        />
      )}
    </ConfirmSheet>
  );
}
