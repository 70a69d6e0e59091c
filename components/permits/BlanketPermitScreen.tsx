import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { string } from 'yup';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useCompany, useUpdateCompany } from '../../hooks/useCompany';
import { useGoBack } from '../../hooks/useGoBack';
import { useSetBlanketPdf } from '../../hooks/usePermits';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BlanketPermitResponse } from '../../services/api/generated';
import {
  buildLimitFormValues,
  createLimitsSchema,
  readLimits,
  type PermitLimits,
} from '../../utils/permitLimits';
import { UnavailableScreen } from '../shell/UnavailableScreen';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { DateField } from '../ui/DateField';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { ListRow } from '../ui/ListRow';
import { MutationSheet } from '../ui/MutationSheet';
import { Panel } from '../ui/Panel';
import { QueryScreen } from '../ui/QueryScreen';
import { SectionHeading } from '../ui/SectionHeading';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';
import { buildBlanketUpdate } from './blanketUpdates';
import { LimitFields } from './LimitFields';
import { PdfRow } from './PdfRow';
import { PdfUploadRow } from './PdfUploadRow';

const schema = createLimitsSchema({ isOptional: false }).shape({
  expiresOn: string().nullable().defined(),
});

function BlanketPdfPanel({
  blanket: { state, pdfKey },
}: {
  blanket: BlanketPermitResponse;
}): ReactElement {
  const upload = useSetBlanketPdf(state);
  const removal = useSetBlanketPdf(state);
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <>
      <Panel variant="list">
        {pdfKey !== null && <PdfRow pdfKey={pdfKey} />}
        <PdfUploadRow isReplacement={pdfKey !== null} upload={upload} />
        {pdfKey !== null && (
          <ListRow
            icon="trash"
            tone="danger"
            title="Remove PDF"
            trailing={null}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Panel>
      <MutationSheet
        isVisible={isRemoving}
        title="Remove the PDF?"
        message="Drivers will no longer have it to show an officer."
        confirmLabel="Remove"
        successMessage="PDF removed"
        isDestructive
        mutation={removal}
        input={null}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}

function BlanketPermitForm({ blanket }: { blanket: BlanketPermitResponse }): ReactElement {
  const companyUpdate = useUpdateCompany();
  const goBack = useGoBack();
  const name = `${ROUTE_STATE_NAMES[blanket.state]} blanket permit`;
  const form = useSubmitForm({
    schema,
    defaultValues: { ...buildLimitFormValues(blanket), expiresOn: blanket.expiresOn },
    async onSubmit({ expiresOn, ...limitValues }) {
      const limits = readLimits(limitValues) as PermitLimits<number>;
      await companyUpdate.mutateAsync(
        buildBlanketUpdate(blanket.state, true, { ...limits, expiresOn }),
      );
      showSuccessToast(blanket.isEnabled ? 'Limits saved' : `${name} is on`);
    },
    onSuccess: goBack,
  });
  const { field: expiry } = useController({ control: form.control, name: 'expiresOn' });

  return (
    <SubmitFormScreen
      form={form}
      header={<DetailHeader title={name} />}
      submitLabel={blanket.isEnabled ? 'Save' : 'Confirm and turn on'}
    >
      <Panel>
        <AppText color="muted">
          Check these against the limits printed on your permit. A load past any of them isn’t
          covered.
        </AppText>
        <LimitFields control={form.control} />
        <DateField
          label="Good through"
          shouldShowYear
          placeholder="No expiry date"
          value={expiry.value}
          onChange={expiry.onChange}
        />
        {expiry.value !== null && (
          <ActionButton
            variant="text"
            label="Clear the date"
            onPress={() => expiry.onChange(null)}
          />
        )}
      </Panel>
      <SectionHeading title="Copy for drivers" detail="Optional" />
      <BlanketPdfPanel blanket={blanket} />
    </SubmitFormScreen>
  );
}

export function BlanketPermitScreen(): ReactElement {
  const { stateCode } = useLocalSearchParams<{ stateCode: string }>();
  return (
    <QueryScreen
      title="Blanket permit"
      query={useCompany()}
      skeleton={<FormSkeleton fieldCount={4} />}
    >
      {({ blanketPermits }) => {
        const blanket = blanketPermits.find((candidate) => candidate.state === stateCode);
        return blanket ? <BlanketPermitForm blanket={blanket} /> : <UnavailableScreen />;
      }}
    </QueryScreen>
  );
}
