import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useIsOfficeUser } from '../../hooks/useSession';
import type { SafetyReportResponse } from '../../services/api/generated';
import { UnitChangeSheet } from '../fleet/UnitChangeSheet';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

/** Shown on a report whose unit was not safe to operate. */
export function OutOfServiceNotice({
  report,
}: {
  report: SafetyReportResponse;
}): ReactElement | null {
  const queryClient = useQueryClient();
  const isOfficeUser = useIsOfficeUser();
  const [isRecordingRepair, setIsRecordingRepair] = useState(false);
  const { assetId, unitNumber, answers } = report;
  if (assetId === null || unitNumber === null || answers.is_safe_to_operate) {
    return null;
  }

  function closeRepairSheet(): void {
    setIsRecordingRepair(false);
    void queryClient.invalidateQueries({ queryKey: ['safetyReports'] });
  }

  return (
    <>
      {report.isOutOfService ? (
        <Notice
          tone="danger"
          icon="construct"
          title={`${unitNumber} is out of service`}
          message="Drivers can’t choose it until the office records the repair."
        >
          {isOfficeUser && (
            <ActionButton
              isCompact
              label="Record repair"
              onPress={() => setIsRecordingRepair(true)}
            />
          )}
        </Notice>
      ) : (
        <Notice tone="success" title={`${unitNumber} has been repaired`} />
      )}
      {isRecordingRepair && (
        <UnitChangeSheet
          asset={{ id: assetId, unitNumber }}
          change="repair"
          onClose={closeRepairSheet}
        />
      )}
    </>
  );
}
