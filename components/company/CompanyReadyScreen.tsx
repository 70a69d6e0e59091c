import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useGoBack } from '../../hooks/useGoBack';
import { useCurrentUser } from '../../hooks/useSession';
import { BrandScreen } from '../auth/BrandScreen';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { SkeletonList } from '../ui/SkeletonList';
import { CompanyCodeCard } from './CompanyCodeCard';

export function CompanyReadyScreen(): ReactElement {
  const { companyName } = useCurrentUser();
  const companyQuery = useCompany();
  const goBack = useGoBack();

  return (
    <BrandScreen>
      <AppText role="heading" variant="headline">
        {companyName} is ready
      </AppText>
      <AppText color="muted">
        You’re the admin. You can always find this code on the Company tab.
      </AppText>
      <QueryView isInline query={companyQuery} skeleton={<SkeletonList shape="card" count={1} />}>
        {(company) => <CompanyCodeCard company={company} />}
      </QueryView>
      <ActionButton variant="outline" label="Go to the Board" onPress={goBack} />
    </BrandScreen>
  );
}
