import type { UserRole, UserStatus } from '../services/api/generated';

/** What the person holding the phone may open: one step of signing in, or the screens of a role. */
export type AccessLevel = 'signedOut' | 'locked' | 'withoutCompany' | 'waiting' | UserRole;

export interface RoutingClaims {
  role: UserRole | null;
  companyId: string | null;
}

const ROLES: AccessLevel[] = ['driver', 'office', 'admin'];
const ENTRY_LEVELS: AccessLevel[] = ['signedOut', 'locked', 'withoutCompany', 'waiting'];

const ACCESS_LEVELS_BY_ROUTE_GROUP = new Map<string, AccessLevel[]>([
  ['(auth)', ['signedOut']],
  ['(locked)', ['locked']],
  ['(onboarding)', ['withoutCompany']],
  ['(waiting)', ['waiting']],
  ['(driver)', ['driver']],
  ['(office)', ['office', 'admin']],
  ['(admin)', ['admin']],
  ['(shared)', ROLES],
  ['(tabs)', ROLES],
]);

export const HOME_PATHS: Record<AccessLevel, string> = {
  signedOut: '/sign-in',
  locked: '/unlock',
  withoutCompany: '/get-started',
  waiting: '/waiting',
  driver: '/jobs',
  office: '/board',
  admin: '/board',
};

export function getAccessLevel(claims: RoutingClaims, status: UserStatus): AccessLevel {
  if (claims.companyId === null) {
    return 'withoutCompany';
  }
  return status === 'active' && claims.role !== null ? claims.role : 'waiting';
}

export function isRole(accessLevel: AccessLevel): accessLevel is UserRole {
  return ROLES.includes(accessLevel);
}

/** `routeName` starts with its group, as in `(office)/jobs/new`. A route in no group is denied. */
export function canOpenRoute(accessLevel: AccessLevel, routeName: string): boolean {
  const [routeGroup = ''] = routeName.split('/');
  return ACCESS_LEVELS_BY_ROUTE_GROUP.get(routeGroup)?.includes(accessLevel) ?? false;
}

/** True for the screens that come before the tabs: sign-in, unlock, company setup and waiting. */
export function isEntryRoute(routeName: string): boolean {
  return ENTRY_LEVELS.some((accessLevel) => canOpenRoute(accessLevel, routeName));
}
