import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBlanketPermit } from '../../hooks/useCompany';
import type { PermitResponse } from '../../services/api/generated';
import { formatPermitExpiry, formatLimits } from '../../utils/permitLimits';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

export function PrintedLimitsRow({ permit }: { permit: PermitResponse }): ReactElement | null {
  const blanket = useBlanketPermit(permit.state);
  const canEdit = permit.allowedActions.includes('edit_dimensions');
  const limitsText = joinDetails(
    formatLimits(permit.blanket && blanket ? blanket : permit),
    permit.blanket && formatPermitExpiry(permit.blanketExpiresOn),
  );
  if (!canEdit && limitsText === '') {
    return null;
  }
  return (
    <Panel variant="list">
      <ListRow
        icon="resize"
        title="Limits on the permit"
        subtitle={limitsText || 'Add them to check the load against.'}
        onPress={canEdit ? () => router.navigate(`/permits/${permit.id}/limits`) : undefined}
      />
    </Panel>
  );
}
