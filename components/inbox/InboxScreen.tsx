import { useMemo, type ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadCount,
} from '../../hooks/useNotifications';
import { usePermission } from '../../hooks/usePermission';
import { useUnsentItems } from '../../hooks/useQueue';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { buildRejectionMessage } from '../../services/queue/describeQueueItem';
import { formatInteger } from '../../utils/numbers';
import { formatDateTime } from '../../utils/times';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { ActionButton } from '../ui/ActionButton';
import { EmptyView } from '../ui/EmptyView';
import { FlagStrip } from '../ui/FlagStrip';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { TabHeader } from '../ui/TabHeader';
import { showErrorToast } from '../ui/toast';
import { NotificationRow } from './NotificationRow';

function PushPermissionStrip(): ReactElement | null {
  const { push, systemApps } = useServices().device;
  const permission = useMemo(
    () => ({ getStatus: push.getPermissionStatus, request: push.register }),
    [push],
  );
  if (usePermission(permission).status !== 'denied') {
    return null;
  }
  return (
    <FlagStrip
      tone="info"
      icon="notifications-off"
      label="Notifications are off. Updates only show here."
      action={
        <ActionButton
          variant="text"
          label="Settings"
          onPress={() => void systemApps.openSettings()}
        />
      }
    />
  );
}

function MarkAllReadButton(): ReactElement {
  const { mutate, isPending } = useMarkAllRead();
  const onError = (error: Error): void =>
    showErrorToast('Not marked as read', getErrorMessage(error));
  return (
    <ActionButton
      variant="text"
      label="Mark all read"
      isBusy={isPending}
      onPress={() => mutate(undefined, { onError })}
    />
  );
}

export function InboxScreen(): ReactElement {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const timeZone = useCompanyTimeZone();
  // The server stores no notification for a request that it refused, so these come from the queue.
  const rejections = useUnsentItems()
    .filter((item) => item.state === 'rejected')
    .map(buildRejectionMessage);
  const unreadLabel = unreadCount > 0 ? `${formatInteger(unreadCount)} unread` : 'Nothing unread';

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Inbox"
          subtitle={query.data && unreadLabel}
          actions={unreadCount > 0 && <MarkAllReadButton />}
        />
      }
    >
      <PushPermissionStrip />
      <PagedList
        query={query}
        items={query.data ?? []}
        getItemKey={(notification) => notification.id}
        header={
          rejections.length > 0 &&
          rejections.map((rejection) => (
            <NotificationRow
              key={rejection.id}
              {...rejection}
              type="upload_rejected"
              caption="Still saved on this phone. Tap to review."
              isUnread={false}
              onPress={() => openNotification(rejection)}
            />
          ))
        }
        renderItem={(notification) => (
          <NotificationRow
            {...notification}
            caption={formatDateTime(notification.createdAt, timeZone)}
            isUnread={notification.readAt === null}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyView={
          rejections.length === 0 && (
            <EmptyView
              drawing={<EmptyDrawing name="emptyInbox" />}
              title="No notifications yet"
              message="News about your jobs, permits and safety shows up here."
            />
          )
        }
      />
    </ScreenContainer>
  );
}
