import type { ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { PostAccidentDeadlines } from '../../services/api/generated';
import { formatDateTime, formatDuration } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

function DeadlineRow({ title, dueAt }: { title: string; dueAt: string }): ReactElement {
  const timeZone = useCompanyTimeZone();
  const remainingMs = Date.parse(dueAt) - useCurrentTime();
  return (
    <ListRow
      title={title}
      subtitle={formatDateTime(dueAt, timeZone)}
      trailing={
        <AppText variant="secondaryStrong" tone={remainingMs > 0 ? 'danger' : 'neutral'}>
          {remainingMs > 0 ? `${formatDuration(remainingMs)} left` : 'Time is up'}
        </AppText>
      }
    />
  );
}

export function PostAccidentNotice({
  deadlines,
}: {
  deadlines: PostAccidentDeadlines;
}): ReactElement {
  return (
    <Notice
      tone="danger"
      icon="flask"
      title="Drug and alcohol tests may be required"
      message="Under 49 CFR 382.303, counted from the crash. If a test is missed, write down why."
    >
      <Panel variant="list">
        <DeadlineRow title="Alcohol test by" dueAt={deadlines.alcoholTestDueAt} />
        <DeadlineRow title="Drug test by" dueAt={deadlines.drugTestDueAt} />
      </Panel>
    </Notice>
  );
}
