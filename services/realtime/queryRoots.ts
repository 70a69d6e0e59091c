import type { EventType } from '../api/generated';

/** The roots of the query keys whose data an event can change. */
export const QUERY_ROOTS_BY_EVENT_TYPE: Record<EventType | 'notification', readonly string[]> = {
  job: ['jobs', 'assets', 'permits', 'drivers', 'analytics'],
  permit: ['permits', 'jobs'],
  asset: ['assets', 'presets', 'safetyReports'],
  hazard: ['hazards', 'notifications'],
  safety_report: ['safetyReports'],
  driver: ['drivers'],
  user: ['users', 'drivers'],
  company: ['company', 'jobs', 'permits'],
  notification: ['notifications'],
};

export const ALL_QUERY_ROOTS = [...new Set(Object.values(QUERY_ROOTS_BY_EVENT_TYPE).flat())];
