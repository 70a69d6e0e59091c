import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { createCompany } from '../../services/api/generated';
import { enterCompany } from '../../services/session/enterCompany';
import { useEntryFlowStore } from '../../store/entryFlowStore';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { CompanyDetailsFields, companyDetailsSchema } from '../company/CompanyDetailsFields';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';

export function CreateCompanyForm({ header }: { header: ReactNode }): ReactElement {
  const { session } = useServices();
  const form = useSubmitForm({
    schema: companyDetailsSchema,
    defaultValues: { name: '', timeZone: getDeviceTimeZone() },
    async onSubmit(values) {
      // Set first: a live event can announce the new role before the response arrives.
      useEntryFlowStore.setState({ pendingPath: '/company/ready' });
      await enterCompany(session, createCompany(values)).catch((error) => {
        useEntryFlowStore.setState({ pendingPath: null });
        throw error;
      });
    },
  });

  return (
    <SubmitFormScreen form={form} header={header} submitLabel="Create company">
      <CompanyDetailsFields control={form.control} />
      <Panel variant="list">
        <ListRow
          icon="key"
          title="You’ll be the admin"
          subtitle="You get a code for your drivers and office staff, and you approve who joins."
        />
      </Panel>
    </SubmitFormScreen>
  );
}
