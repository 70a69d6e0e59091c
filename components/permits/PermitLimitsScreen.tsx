import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useGoBack } from '../../hooks/useGoBack';
import { usePermit, useUpdatePermit } from '../../hooks/usePermits';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { PermitResponse } from '../../services/api/generated';
import { buildLimitFormValues, createLimitsSchema, readLimits } from '../../utils/permitLimits';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { Panel } from '../ui/Panel';
import { QueryScreen } from '../ui/QueryScreen';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';
import { LimitFields } from './LimitFields';

const TITLE = 'Limits on the permit';
const schema = createLimitsSchema({ isOptional: true });

function PermitLimitsForm({ permit }: { permit: PermitResponse }): ReactElement {
  const permitUpdate = useUpdatePermit(permit.id);
  const goBack = useGoBack();
  const form = useSubmitForm({
    schema,
    defaultValues: buildLimitFormValues(permit),
    async onSubmit(values) {
      await permitUpdate.mutateAsync(readLimits(values));
      showSuccessToast('Limits saved');
    },
    onSuccess: goBack,
  });
  const subtitle = joinDetails(`#${permit.job.ticketNumber}`, ROUTE_STATE_NAMES[permit.state]);

  return (
    <SubmitFormScreen
      form={form}
      header={<DetailHeader title={TITLE} subtitle={subtitle} />}
      submitLabel="Save"
    >
      <Panel>
        <AppText color="muted">
          Copy these from the permit. A load that measures larger isn’t covered. Leave blank any
          that it doesn’t list.
        </AppText>
        <LimitFields control={form.control} />
      </Panel>
    </SubmitFormScreen>
  );
}

export function PermitLimitsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={TITLE} query={usePermit(id)} skeleton={<FormSkeleton fieldCount={2} />}>
      {(permit) => <PermitLimitsForm permit={permit} />}
    </QueryScreen>
  );
}
