import type { StatusAppearance } from '../constants/theme';
import type { JobDetail, JobSummary, PermitResponse, RouteState } from '../services/api/generated';
import { formatPermitName } from './jobLabels';
import { getJobTrip } from './jobTrip';
import {
  describeLegalExcess,
  findExceededLimits,
  isOversize,
  type PartialDimensions,
} from './oversize';
import {
  computeCoverage,
  describeCoverageGap,
  type CoverageResult,
  type Trip,
} from './permitCoverage';

interface StateCoverage extends CoverageResult {
  state: RouteState;
  permit: PermitResponse | undefined;
}

export interface OversizeNotice {
  title: string;
  message: string;
  /** What the driver must agree to. Null when every state of the route is covered. */
  acknowledgement: string | null;
}

/** Returns the coverage in each route state, or an empty list for a legal load. */
function computeRouteCoverage(job: JobDetail, trip: Trip): StateCoverage[] {
  if (!isOversize({ ...trip, isFlagged: job.isFlaggedOversize })) {
    return [];
  }
  return job.routeStates.map((state) => {
    const permit = job.permits.find((candidate) => candidate.state === state);
    const blanket = job.blanketPermits.find((candidate) => candidate.state === state);
    return { state, permit, ...computeCoverage(trip, permit, blanket) };
  });
}

function listStates(entries: readonly { state: RouteState }[]): RouteState[] {
  return [...new Set(entries.map(({ state }) => state))];
}

function describeStateGap(gap: StateCoverage): string | null {
  const permitName = formatPermitName([gap.state]);
  const reason = describeCoverageGap(gap);
  if (reason) {
    return `The ${permitName} does not cover it. ${reason}`;
  }
  if (!gap.permit) {
    return null;
  }
  return `The ${permitName} is ${gap.permit.status === 'blocked' ? 'blocked' : 'not issued yet'}.`;
}

/** What to tell a driver who is about to accept `job` at `measured`. Null for a legal load. */
export function getOversizeNotice(
  job: JobDetail,
  measured: PartialDimensions,
): OversizeNotice | null {
  const trip = { ...getJobTrip(job), measured };
  const route = computeRouteCoverage(job, trip);
  if (route.length === 0) {
    return null;
  }
  const exceededLimits = findExceededLimits(trip);
  const cause =
    exceededLimits.length > 0
      ? `This load is ${describeLegalExcess(exceededLimits)}.`
      : 'Dispatch marked this load as oversize.';

  const gaps = route.filter(({ coverage }) => coverage !== 'covered');
  if (gaps.length === 0) {
    const title = `Covered by the ${formatPermitName(job.routeStates)}`;
    return { title, message: cause, acknowledgement: null };
  }
  const sentences = [
    cause,
    ...gaps.map(describeStateGap),
    'Dispatch will be told when you confirm.',
  ];
  return {
    title: `Oversize with no ${formatPermitName(listStates(gaps), { conjunction: 'or' })}`,
    message: sentences.filter(Boolean).join(' '),
    acknowledgement: 'I understand there is no permit',
  };
}

/**
 * `summary` has the server's verdict and `detail` has measurements that may still be queued.
 * Either can be the older one, so the badge says "issued" only when neither shows a gap.
 */
export function getPermitBadge(
  summary: JobSummary,
  detail: JobDetail | undefined,
): StatusAppearance | null {
  const permits = [...summary.permits, ...(detail?.permits ?? [])];
  const blockedStates = listStates(permits.filter(({ status }) => status === 'blocked'));
  if (blockedStates.length > 0) {
    return { label: `Blocked ${formatPermitName(blockedStates)}`, tone: 'danger', icon: 'ban' };
  }

  const route = [
    ...summary.permits.filter(({ isRequired }) => isRequired),
    ...(detail ? computeRouteCoverage(detail, getJobTrip(detail)) : []),
  ];
  const uncoveredStates = listStates(route.filter(({ coverage }) => coverage !== 'covered'));
  if (uncoveredStates.length > 0) {
    const label = `No ${formatPermitName(uncoveredStates, { conjunction: 'or' })}`;
    return { label, tone: 'warning', icon: 'warning' };
  }
  const states = listStates(route);
  const isEveryStateChecked = states.every((state) => detail?.routeStates.includes(state));
  if (states.length === 0 || !isEveryStateChecked) {
    return null;
  }
  const label = states.includes('other') ? 'Permits issued' : `${formatPermitName(states)} issued`;
  return { label, tone: 'success', icon: 'checkmark-circle' };
}
