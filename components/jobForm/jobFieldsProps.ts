import type { Control } from 'react-hook-form';

import type { JobFormValues } from '../../utils/jobFormSchema';

export interface JobFieldsProps {
  control: Control<JobFormValues>;
}
