import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useJobWaybills } from '../../hooks/useJobWaybills';
import { useWaybillDraft } from '../../hooks/useQueue';
import type { JobDetail } from '../../services/api/generated';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import { formatCount } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { WaybillReceipt } from './WaybillReceipt';

export function JobWaybillSection({ job }: { job: JobWithQueue<JobDetail> }): ReactElement | null {
  const router = useRouter();
  const [areEarlierVisible, setAreEarlierVisible] = useState(false);
  const [newestWaybill, ...earlierWaybills] = [...useJobWaybills(job).waybills].reverse();
  const draft = useWaybillDraft(job.id);
  const hasDraft = draft !== undefined && job.allowedActions.includes('sign');

  if (newestWaybill === undefined && !hasDraft) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Waybill" />
      {hasDraft && (
        <Panel variant="list" borderTone="warning">
          <ListRow
            icon="camera"
            tone="warning"
            title="Finish the waybill"
            subtitle={`${formatCount(draft.photos.length, 'photo')} taken, not saved yet`}
            onPress={() => router.push(`/jobs/${job.id}/waybill`)}
          />
        </Panel>
      )}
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
