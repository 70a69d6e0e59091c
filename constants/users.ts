import type { UserRole } from '../services/api/generated';
import type { IconName, StatusAppearance } from './theme';

export const ROLE_DETAILS: Record<
  UserRole,
  { label: string; description: string; icon: IconName }
> = {
  driver: {
    label: 'Driver',
    description: 'Hauls loads and sees only their own jobs',
    icon: 'navigate',
  },
  office: {
    label: 'Office',
    description: 'Dispatches jobs, works permits, approves tickets',
    icon: 'headset',
  },
  admin: { label: 'Admin', description: 'All of Office, plus people and analytics', icon: 'key' },
};

export const DEACTIVATED_APPEARANCE: StatusAppearance = {
  label: 'Deactivated',
  tone: 'neutral',
  icon: 'remove-circle',
};
