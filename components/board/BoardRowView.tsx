import type { ReactElement } from 'react';

import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import { formatCount } from '../../utils/text';
import { JobCard } from '../jobs/JobCard';
import { ActionButton } from '../ui/ActionButton';
import { SectionHeading } from '../ui/SectionHeading';
import type { BoardRow } from './boardRows';

interface BoardRowViewProps {
  row: BoardRow;
  /** Set while the Board is filtered to one group. */
  onClearFilter?: () => void;
}

export function BoardRowView({ row, onClearFilter }: BoardRowViewProps): ReactElement {
  if (row.type === 'job') {
    return <JobCard job={row.job} />;
  }

  const { section } = row;
  const { label } = JOB_STATUS_APPEARANCES[section.group];
  if (row.type === 'heading') {
    return onClearFilter ? (
      <SectionHeading
        title={label}
        action={<ActionButton variant="text" label="Show all jobs" onPress={onClearFilter} />}
      />
    ) : (
      <SectionHeading title={label} detail={formatCount(section.count, 'job')} />
    );
  }

  const buttonLabel = section.hasPageError ? 'Couldn’t load more. Retry' : 'Show more';
  return (
    <ActionButton
      variant="outline"
      isCompact
      icon={section.hasPageError ? 'refresh' : 'chevron-down'}
      label={buttonLabel}
      accessibilityLabel={`${buttonLabel}: ${label}`}
      isBusy={section.isFetchingNextPage}
      onPress={section.fetchNextPage}
    />
  );
}
