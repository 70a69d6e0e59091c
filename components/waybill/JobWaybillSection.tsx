import { useState, type ReactElement } from 'react';

import { useJobWaybills } from '../../hooks/useJobWaybills';
import { useWaybillDraft } from '../../hooks/useQueue';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import type { WaybillJobFields } from '../../services/queue/listJobWaybills';
import { formatCount } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { SectionHeading } from '../ui/SectionHeading';
import { UnsentPhotosCard } from './UnsentPhotosCard';
import { WaybillDraftCard } from './WaybillDraftCard';
import { WaybillReceipt } from './WaybillReceipt';

export function JobWaybillSection({
  job,
}: {
  job: JobWithQueue<WaybillJobFields>;
}): ReactElement | null {
  const [areEarlierVisible, setAreEarlierVisible] = useState(false);
  const [newestWaybill, ...earlierWaybills] = [...useJobWaybills(job).waybills].reverse();
  const draft = useWaybillDraft(job.id);
  const DraftCard = job.allowedActions.includes('sign') ? WaybillDraftCard : UnsentPhotosCard;

  if (newestWaybill === undefined && draft === undefined) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Waybill" />
      {draft && <DraftCard draft={draft} />}
      {newestWaybill && <WaybillReceipt waybill={newestWaybill} />}
      {earlierWaybills.length > 0 && (
        <ActionButton
          variant="text"
          icon={areEarlierVisible ? 'chevron-up' : 'chevron-down'}
          label={`${areEarlierVisible ? 'Hide' : 'Show'} ${formatCount(earlierWaybills.length, 'earlier waybill')}`}
          onPress={() => setAreEarlierVisible(!areEarlierVisible)}
        />
      )}
      {areEarlierVisible &&
        earlierWaybills.map((waybill) => (
          <WaybillReceipt key={waybill.clientId} waybill={waybill} />
        ))}
    </>
  );
}
