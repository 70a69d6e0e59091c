import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROLE_DETAILS } from '../../constants/users';
import { useUnsentItems } from '../../hooks/useQueue';
import { useCurrentUser, useUserReload } from '../../hooks/useSession';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionHeading } from '../ui/SectionHeading';
import { TabHeader } from '../ui/TabHeader';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PhoneSettings } from './PhoneSettings';
import { SignOutSheet } from './SignOutSheet';

export function UserProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const userReload = useUserReload();
  const unsentCount = useUnsentItems().length;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const isDriver = user.role === 'driver';

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Profile"
          subtitle={joinDetails(user.role && ROLE_DETAILS[user.role].label, user.companyName)}
        />
      }
    >
      <ScrollContent onRefresh={userReload.refetch}>
        <Panel variant="list">
          <ListRow
            leading={<InitialsAvatar name={user.name} size={56} />}
            title={user.name}
            subtitle={`${user.email}\n${user.phone ?? 'Add a phone number'}`}
            onPress={() => router.navigate('/profile/edit')}
          />
        </Panel>
        {(isDriver || unsentCount > 0) && (
          <Panel variant="list">
            {isDriver && (
              <ListRow
                icon="bookmark"
                title="Presets"
                subtitle="Your usual truck and trailer"
                onPress={() => router.navigate('/presets')}
              />
            )}
            <ListRow
              icon="cloud-upload"
              title="Upload queue"
              subtitle={
                unsentCount > 0
                  ? `${formatCount(unsentCount, 'item')} not sent yet`
                  : 'Everything is sent'
              }
              onPress={() => router.navigate('/queue')}
            />
          </Panel>
        )}
        <SectionHeading title="This phone" />
        <PhoneSettings />
        <SectionHeading title="Account" />
        <Panel variant="list">
          <ListRow
            icon="lock-closed"
            title="Change password"
            onPress={() => router.navigate('/profile/password')}
          />
          <ListRow
            icon="log-out"
            title="Sign out"
            trailing={null}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title="Delete account"
            trailing={null}
            onPress={() => setOpenSheet('delete')}
          />
        </Panel>
        <AppText variant="caption" color="muted" align="center">
          Winchline {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onClose={() => setOpenSheet(null)} />
    </ScreenContainer>
  );
}
