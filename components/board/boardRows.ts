import type { BoardSection } from '../../hooks/useBoard';
import type { JobSummary } from '../../services/api/generated';

export type BoardRow =
  | { type: 'heading' | 'pagingButton'; key: string; section: BoardSection }
  | { type: 'job'; key: string; job: JobSummary };

/** Flattens the groups that have jobs into the rows of one virtualized list. */
export function buildBoardRows(sections: readonly BoardSection[]): BoardRow[] {
  // Groups refetch separately, so a job that has just moved can briefly be in two of them.
  const listedJobIds = new Set<string>();
  const rows: BoardRow[] = [];

  for (const section of sections) {
    const jobs = section.jobs.filter((job) => !listedJobIds.has(job.id));
    if (jobs.length > 0) {
      rows.push({ type: 'heading', key: `heading-${section.group}`, section });
    }
    for (const job of jobs) {
      listedJobIds.add(job.id);
      rows.push({ type: 'job', key: job.id, job });
    }
    if (section.hasNextPage) {
      rows.push({ type: 'pagingButton', key: `paging-${section.group}`, section });
    }
  }
  return rows;
}
