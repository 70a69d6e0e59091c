import type { StatusAppearance } from '../../constants/theme';
import type { ImportRowStatus } from '../../services/api/generated';

export const IMPORT_ROW_APPEARANCES: Record<ImportRowStatus, StatusAppearance> = {
  ready: { label: 'Ready', tone: 'success', icon: 'checkmark-circle' },
  duplicate: { label: 'Duplicate', tone: 'neutral', icon: 'copy' },
  invalid: { label: 'Needs a fix', tone: 'danger', icon: 'alert-circle' },
};
