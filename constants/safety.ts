import type { SafetyCategory } from '../services/api/generated';
import { SAFETY_CATEGORY_LABELS } from '../services/api/generated/rules';
import type { StatusAppearance } from './theme';

export const SAFETY_CATEGORY_APPEARANCES: Record<
  SafetyCategory,
  StatusAppearance & { description: string }
> = {
  incident: {
    label: SAFETY_CATEGORY_LABELS.incident,
    description: 'A crash, injury, spill or damage',
    tone: 'danger',
    icon: 'medkit',
  },
  near_miss: {
    label: SAFETY_CATEGORY_LABELS.near_miss,
    description: 'A close call, with nobody hurt',
    tone: 'warning',
    icon: 'warning',
  },
  defect: {
    label: SAFETY_CATEGORY_LABELS.defect,
    description: 'Something wrong with a unit',
    tone: 'info',
    icon: 'construct',
  },
};

export const SAFETY_REPORT_APPEARANCES = {
  new: { label: 'To review', tone: 'warning', icon: 'time' },
  sent: { label: 'Sent', tone: 'success', icon: 'cloud-done' },
  reviewed: { label: 'Reviewed', tone: 'success', icon: 'checkmark-circle' },
  draft: { label: 'Draft', tone: 'neutral', icon: 'create' },
} as const satisfies Record<string, StatusAppearance>;
