import { useState, type ReactElement } from 'react';

import { useWithdrawJoinRequest } from '../../hooks/useAccount';
import { useCurrentUser, useUserReload } from '../../hooks/useSession';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { MutationSheet } from '../ui/MutationSheet';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { TabHeader } from '../ui/TabHeader';
import { AccountMenu } from './AccountMenu';
import { useDeclinedRequestToast } from './useDeclinedRequestToast';

export function WaitingScreen(): ReactElement {
  const user = useCurrentUser();
  const userReload = useUserReload();
  const withdrawal = useWithdrawJoinRequest();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const companyName = user.companyName ?? 'Your company';
  useDeclinedRequestToast(companyName, !isWithdrawing);

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Your company"
          subtitle={`Signed in as ${user.email}`}
          actions={<AccountMenu />}
        />
      }
    >
      <ScrollContent onRefresh={userReload.refetch}>
        {user.status === 'inactive' ? (
          <EmptyView
            drawing={<EmptyDrawing name="permission" />}
            title="Your account is deactivated"
            message={`Ask an admin at ${companyName} to reactivate it. Anything waiting to send stays safe on this phone.`}
          />
        ) : (
          <EmptyView
            drawing={<EmptyDrawing name="waiting" />}
            title="Waiting for approval"
            message={`${companyName} has your request. This screen moves on by itself once an admin approves you.`}
            action={{
              label: 'Withdraw request',
              variant: 'outline',
              onPress: () => setIsWithdrawing(true),
            }}
          />
        )}
      </ScrollContent>
      <MutationSheet
        isVisible={isWithdrawing}
        title="Withdraw your request?"
        message={`${companyName} will no longer see it. You can then try another code.`}
        confirmLabel="Withdraw"
        successMessage="Request withdrawn"
        mutation={withdrawal}
        onClose={() => setIsWithdrawing(false)}
      />
    </ScreenContainer>
  );
}
