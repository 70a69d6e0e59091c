import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useSession';
import { DeleteAccountSheet } from '../profile/DeleteAccountSheet';
import { SignOutSheet } from '../profile/SignOutSheet';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

/** A header button for users who have no Profile tab yet. */
export function AccountMenu(): ReactElement {
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="person-circle-outline"
        label="Account"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={user.name}
        onClose={closeSheet}
        actions={[
          { label: 'Sign out', icon: 'log-out', onPress: () => setOpenSheet('signOut') },
          {
            label: 'Delete account',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
