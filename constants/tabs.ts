export const INBOX_ROUTE_NAME = '(shared)/inbox';

/** In display order. A user sees the tabs whose route group their role may open. */
export const TABS = [
  { routeName: '(driver)/jobs', label: 'Jobs', icon: 'clipboard' },
  { routeName: '(driver)/hazards', label: 'Hazards', icon: 'warning' },
  { routeName: '(driver)/safety', label: 'Safety', icon: 'shield-checkmark' },
  { routeName: '(office)/board', label: 'Board', icon: 'grid' },
  { routeName: '(office)/permits', label: 'Permits', icon: 'document-text' },
  { routeName: '(office)/fleet', label: 'Fleet', icon: 'truck' },
  { routeName: '(admin)/analytics', label: 'Analytics', icon: 'bar-chart' },
  { routeName: '(admin)/company', label: 'Company', icon: 'business' },
  { routeName: INBOX_ROUTE_NAME, label: 'Inbox', icon: 'notifications' },
  { routeName: '(shared)/profile', label: 'Profile', icon: 'person' },
] as const;

export type TabDefinition = (typeof TABS)[number];
