import type { ReactElement } from 'react';

import { useCompany, useUpdateCompany } from '../../hooks/useCompany';
import { useGoBack } from '../../hooks/useGoBack';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { CompanyResponse } from '../../services/api/generated';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { QueryScreen } from '../ui/QueryScreen';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';
import { CompanyDetailsFields, companyDetailsSchema } from './CompanyDetailsFields';

const TITLE = 'Edit company';

function EditCompanyForm({ company }: { company: CompanyResponse }): ReactElement {
  const companyUpdate = useUpdateCompany();
  const goBack = useGoBack();
  const form = useSubmitForm({
    schema: companyDetailsSchema,
    defaultValues: { name: company.name, timeZone: company.timeZone },
    async onSubmit(values) {
      await companyUpdate.mutateAsync(values);
      showSuccessToast('Company saved');
    },
    onSuccess: goBack,
  });

  return (
    <SubmitFormScreen form={form} header={<DetailHeader title={TITLE} />} submitLabel="Save">
      <CompanyDetailsFields control={form.control} />
    </SubmitFormScreen>
  );
}

export function EditCompanyScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useCompany()} skeleton={<FormSkeleton fieldCount={2} />}>
      {(company) => <EditCompanyForm company={company} />}
    </QueryScreen>
  );
}
