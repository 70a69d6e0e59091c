import type { PermitStatus } from '../services/api/generated';
import type { StatusAppearance } from './theme';

export const PERMIT_STATUS_APPEARANCES: Record<PermitStatus, StatusAppearance> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  submitted: { label: 'Submitted', tone: 'info', icon: 'paper-plane' },
  approved: { label: 'Approved', tone: 'info', icon: 'thumbs-up' },
  issued: { label: 'Issued', tone: 'success', icon: 'checkmark-circle' },
  delivered: { label: 'Delivered', tone: 'success', icon: 'checkmark-done-circle' },
  blocked: { label: 'Blocked', tone: 'danger', icon: 'ban' },
};

export const NOT_COVERED_LABEL = 'Does not cover this load';
