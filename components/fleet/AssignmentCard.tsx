import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import type { AssetAssignmentResponse } from '../../services/api/generated';
import { formatShortName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatDateTime, formatDuration } from '../../utils/times';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

export function AssignmentCard({
  assignment,
}: {
  assignment: AssetAssignmentResponse;
}): ReactElement {
  const router = useRouter();
  const { ticketNumber, loadDesc, driverName, startAt, endAt } = assignment;
  const startTime = formatDateTime(startAt, useCompanyTimeZone());
  const duration = endAt ? formatDuration(Date.parse(endAt) - Date.parse(startAt)) : 'In use now';
  return (
    <Panel variant="list">
      <ListRow
        leading={<InitialsAvatar name={driverName} size={40} />}
        title={joinDetails(`#${ticketNumber}`, loadDesc)}
        subtitle={`${joinDetails(formatShortName(driverName), duration)}\n${startTime}`}
        onPress={() => router.navigate(`/jobs/${assignment.jobId}`)}
      />
    </Panel>
  );
}
