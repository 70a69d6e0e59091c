import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { WaybillDraft } from '../../store/createWaybillDrafts';
import { formatCount } from '../../utils/text';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

export function WaybillDraftCard({ draft }: { draft: WaybillDraft }): ReactElement {
  const router = useRouter();
  return (
    <Panel variant="list" borderTone="warning">
      <ListRow
        icon="camera"
        tone="warning"
        title="Finish the waybill"
        subtitle={`${formatCount(draft.photos.length, 'photo')} taken, not saved yet`}
        onPress={() => router.navigate(`/jobs/${draft.job.id}/waybill`)}
      />
    </Panel>
  );
}
