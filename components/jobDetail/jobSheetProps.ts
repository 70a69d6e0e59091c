import type { JobDetail } from '../../services/api/generated';

export interface JobSheetProps {
  job: JobDetail;
  /** `job.version` at the moment that the sheet was opened. */
  openedVersion: number;
  isVisible: boolean;
  onClose: () => void;
}
