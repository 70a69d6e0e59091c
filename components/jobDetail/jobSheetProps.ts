import type { JobDetail } from '../../services/api/generated';

export interface JobSheetProps {
  job: JobDetail;
  isVisible: boolean;
  onClose: () => void;
}
