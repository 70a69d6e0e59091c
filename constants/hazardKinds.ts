import type { HazardKind } from '../services/api/generated';
import type { StatusAppearance } from './theme';

export const HAZARD_KINDS: Record<HazardKind, StatusAppearance> = {
  hazard: { label: 'Hazard', tone: 'warning', icon: 'warning' },
  closure: { label: 'Road closure', tone: 'review', icon: 'remove-circle' },
  accident: { label: 'Accident', tone: 'danger', icon: 'medkit' },
};

/** Notes that a driver can add with one tap. */
export const SUGGESTED_HAZARD_NOTES: Record<HazardKind, string[]> = {
  hazard: ['Debris', 'Livestock', 'Water on road'],
  closure: ['Washed out', 'Gate locked', 'Road work'],
  accident: ['Lane blocked', 'Road blocked', 'Rollover'],
};
