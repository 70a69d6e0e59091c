import type { ReactElement, ReactNode } from 'react';
import { object } from 'yup';

import { useServices } from '../../hooks/useServices';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { joinCompany } from '../../services/api/generated';
import { COMPANY_CODE_LENGTH } from '../../services/api/generated/rules';
import { enterCompany } from '../../services/session/enterCompany';
import { companyCodeSchema } from '../../utils/accountSchemas';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';

const schema = object({ code: companyCodeSchema });

export function JoinCompanyForm({ header }: { header: ReactNode }): ReactElement {
  const { session } = useServices();
  const form = useSubmitForm({
    schema,
    defaultValues: { code: '' },
    fieldByErrorCode: { invalid_company_code: 'code' },
    onSubmit: (values) => enterCompany(session, joinCompany(values)),
  });

  return (
    <SubmitFormScreen form={form} header={header} submitLabel="Ask to join">
      <Panel>
        <FormTextField
          control={form.control}
          name="code"
          label="Company code"
          icon="key-outline"
          hint={`${COMPANY_CODE_LENGTH} letters and digits, from your office`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Panel>
      <Panel variant="list">
        <ListRow
          icon="shield-checkmark"
          title="An admin approves you"
          subtitle="They add you as a driver or office staff."
        />
        <ListRow
          icon="clipboard"
          title="Your work shows up here"
          subtitle="Jobs, permits and tickets, in one place."
        />
      </Panel>
    </SubmitFormScreen>
  );
}
