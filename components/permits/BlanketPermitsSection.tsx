import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useCompanyDate, useUpdateCompany } from '../../hooks/useCompany';
import type { BlanketPermitResponse, CompanyResponse } from '../../services/api/generated';
import { formatPermitExpiry, formatLimits } from '../../utils/permitLimits';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';
import { MutationSheet } from '../ui/MutationSheet';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { SwitchRow } from '../ui/SwitchRow';
import { buildBlanketUpdate } from './blanketUpdates';

const EXPIRED_FLAG = { label: 'Expired', tone: 'danger', icon: 'alert-circle' } as const;

function BlanketCard({
  blanket,
  today,
}: {
  blanket: BlanketPermitResponse;
  today: string;
}): ReactElement {
  const { state, isEnabled, expiresOn, pdfKey } = blanket;
  const companyUpdate = useUpdateCompany();
  const [isTurningOff, setIsTurningOff] = useState(false);
  const name = `${ROUTE_STATE_NAMES[state]} blanket permit`;
  const isExpired = isEnabled && expiresOn !== null && expiresOn < today;
  const openForm = (): void => router.navigate(`/company/blanket-permits/${state}`);

  return (
    <>
      <Panel variant="list" flags={isExpired ? [EXPIRED_FLAG] : []}>
        <SwitchRow
          isInList
          label={name}
          description={
            isEnabled
              ? joinDetails(
                  formatPermitExpiry(expiresOn) ?? 'No expiry date',
                  pdfKey === null && 'No PDF',
                )
              : 'Each load needs its own permit'
          }
          isOn={isEnabled}
          onChange={isEnabled ? () => setIsTurningOff(true) : openForm}
        />
        {isEnabled && (
          <ListRow
            title="Limits and PDF"
            accessibilityLabel={`Edit the ${name}`}
            subtitle={formatLimits(blanket)}
            onPress={openForm}
          />
        )}
      </Panel>
      <MutationSheet
        isVisible={isTurningOff}
        title={`Turn off the ${name}?`}
        message="Jobs that rely on it are no longer covered, and each needs a single-trip permit."
        confirmLabel="Turn off"
        successMessage={`${name} is off`}
        isDestructive
        mutation={companyUpdate}
        input={buildBlanketUpdate(state, false)}
        onClose={() => setIsTurningOff(false)}
      />
    </>
  );
}

export function BlanketPermitsSection({ company }: { company: CompanyResponse }): ReactElement {
  const today = useCompanyDate();
  return (
    <>
      <SectionHeading title="Blanket permits" />
      {company.blanketPermits.map((blanket) => (
        <BlanketCard key={blanket.state} blanket={blanket} today={today} />
      ))}
    </>
  );
}
