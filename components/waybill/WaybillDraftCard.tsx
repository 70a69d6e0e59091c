import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { WaybillDraft } from '../../store/createWaybillDrafts';
import { formatCount } from '../../utils/text';
import { SharePhotosSheet } from '../queue/SharePhotosSheet';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface WaybillDraftCardProps {
  draft: WaybillDraft;
  /** False once the job takes no waybill. The photos can then only be shared. */
  canFinish: boolean;
}

export function WaybillDraftCard({ draft, canFinish }: WaybillDraftCardProps): ReactElement {
  const router = useRouter();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <Panel variant="list" borderTone="warning">
        <ListRow
          icon="camera"
          tone="warning"
          title={canFinish ? 'Finish the waybill' : 'Share unsent photos'}
          subtitle={`${formatCount(draft.photos.length, 'photo')} taken, not saved yet`}
          onPress={() =>
            canFinish ? router.push(`/jobs/${draft.jobId}/waybill`) : setIsSharing(true)
          }
        />
      </Panel>
      <SharePhotosSheet
        isVisible={isSharing}
        photos={draft.photos}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}
