import type { ReactElement } from 'react';

import { NOT_COVERED_LABEL } from '../../constants/permits';
import type { PermitResponse } from '../../services/api/generated';
import { describeCoverageGap } from '../../utils/permitCoverage';
import { Notice } from '../ui/Notice';

export function CoverageNotice({ permit }: { permit: PermitResponse }): ReactElement {
  const coverageGap = describeCoverageGap(permit);
  if (permit.status === 'blocked') {
    return <Notice tone="danger" title="Blocked" message={permit.blockedReason ?? undefined} />;
  }
  if (coverageGap !== null) {
    return <Notice tone="warning" title={NOT_COVERED_LABEL} message={coverageGap} />;
  }
  if (permit.coverage === 'covered') {
    return <Notice tone="success" title="Covers this load" />;
  }
  return permit.isRequired ? (
    <Notice
      tone="warning"
      title="Not issued yet"
      message="The load isn’t covered in this state until the permit is issued."
    />
  ) : (
    <Notice
      tone="neutral"
      title="Not issued yet"
      message="As the job stands, its size and route don’t call for this permit."
    />
  );
}
