import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { JobDetail } from '../../services/api/generated';
import { ActionButton } from '../ui/ActionButton';
import { FlagStrip } from '../ui/FlagStrip';
import { FormContainer } from '../ui/FormContainer';
import { SectionHeading } from '../ui/SectionHeading';
import { CustomerFields } from './CustomerFields';
import { DispatchFields } from './DispatchFields';
import type { JobFieldsProps } from './jobFieldsProps';
import { LoadFields } from './LoadFields';
import { RouteFields } from './RouteFields';

interface JobFormProps extends JobFieldsProps {
  timeZone: string;
  /** The job being edited. Its driver is changed on Job detail, which explains the effects. */
  job?: JobDetail;
  submitLabel: string;
  isSubmitting: boolean;
  error: string | undefined;
  onSubmit: () => void;
  /** Rendered above the job's own fields. */
  children?: ReactNode;
}

export function JobForm({
  control,
  timeZone,
  job,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  children,
}: JobFormProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <FlagStrip
          tone="warning"
          icon="cloud-offline"
          label="Keep typing. Saving needs a connection."
        />
      )}
      <FormContainer
        error={error}
        footer={
          <ActionButton label={submitLabel} isBusy={isSubmitting} shouldGrow onPress={onSubmit} />
        }
      >
        {children}
        <SectionHeading isFirst={!children} title="Billing" />
        <CustomerFields control={control} />
        <SectionHeading title="Route" />
        <RouteFields control={control} />
        <SectionHeading title="Load" />
        <LoadFields control={control} job={job} />
        <SectionHeading title="Dispatch" />
        <DispatchFields control={control} timeZone={timeZone} hasDriverField={!job} />
      </FormContainer>
    </>
  );
}
