import type { NotificationPage, NotificationResponse } from '../../services/api/generated';

/** A higher `sequenceNumber` is newer. */
export function buildNotification(
  sequenceNumber: number,
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  return {
    id: `notification-${sequenceNumber}`,
    userId: 'user-1',
    type: 'job_assigned',
    title: `New job #${1000 + sequenceNumber}`,
    body: 'Generator house to Mentone 12H',
    deepLink: `/jobs/job-${sequenceNumber}`,
    readAt: null,
    createdAt: new Date(Date.UTC(2027, 0, 4, 15, sequenceNumber)).toISOString(),
    ...overrides,
  };
}

export function buildNotificationPage(items: NotificationResponse[]): NotificationPage {
  const unreadCount = items.filter((item) => item.readAt === null).length;
  return { items, nextCursor: null, unreadCount };
}
