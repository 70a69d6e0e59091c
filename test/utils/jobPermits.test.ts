import type { JobDetail } from '../../services/api/generated';
import { getOversizeNotice, getPermitBadge } from '../../utils/jobPermits';
import { buildCompany } from '../support/accounts';
import { buildJobDetail } from '../support/jobs';
import { buildPermit } from '../support/permits';

const issuedPermit = buildPermit({ status: 'issued', coverage: 'covered', maxWidthFt: 12 });
const enabledBlankets = buildCompany().blanketPermits.map((blanket) => ({
  ...blanket,
  isEnabled: true,
}));

function buildWideJob(overrides: Partial<JobDetail> = {}): JobDetail {
  return buildJobDetail({ loadWidthFt: 10, oversize: true, permits: [issuedPermit], ...overrides });
}

describe('getOversizeNotice', () => {
  it('says nothing about a rig exactly at the legal width', () => {
    expect(getOversizeNotice(buildJobDetail(), { widthFt: 8.5 })).toBeNull();
  });

  it('asks for no acknowledgement when an issued permit covers the rig', () => {
    expect(getOversizeNotice(buildWideJob(), { widthFt: 12 })).toMatchObject({
      title: 'Covered by the TX permit',
      acknowledgement: null,
    });
  });

  it('still warns while the permit is pending', () => {
    expect(getOversizeNotice(buildWideJob({ permits: [buildPermit()] }), {})).toEqual({
      title: 'Oversize with no TX permit',
      message:
        'This load is 1′ 6″ over legal width. The TX permit is not issued yet. Dispatch will be told when you confirm.',
      acknowledgement: 'I understand there is no permit',
    });
  });

  it('warns only about the state whose blanket limit is passed', () => {
    const job = buildJobDetail({ routeStates: ['TX', 'NM'], blanketPermits: enabledBlankets });

    expect(getOversizeNotice(job, { widthFt: 13 })).toMatchObject({
      title: 'Oversize with no TX permit',
      message: expect.stringContaining('1′ 0″ over the permit’s 12′ 0″ width limit'),
    });
  });
});

describe('getPermitBadge', () => {
  const coveredJob = buildWideJob();

  it('says "issued" when the list and the detail both show cover', () => {
    expect(getPermitBadge(coveredJob, coveredJob)?.label).toBe('TX permit issued');
  });

  it('has no badge for a legal load', () => {
    expect(getPermitBadge(buildJobDetail(), buildJobDetail())).toBeNull();
  });

  it('shows the gap that queued measurements open', () => {
    expect(getPermitBadge(coveredJob, buildWideJob({ measuredWidthFt: 13 }))?.label).toBe(
      'No TX permit',
    );
  });

  it('shows a gap that only the list knows of', () => {
    const summary = buildWideJob({ permits: [issuedPermit, buildPermit({ state: 'NM' })] });

    expect(getPermitBadge(summary, coveredJob)?.label).toBe('No NM permit');
  });

  it('shows a block that only the detail knows of', () => {
    const detail = buildWideJob({ permits: [buildPermit({ status: 'blocked' })] });

    expect(getPermitBadge(coveredJob, detail)?.label).toBe('Blocked TX permit');
  });

  it('claims no cover without the detail to check it against', () => {
    expect(getPermitBadge(coveredJob, undefined)).toBeNull();
  });
});
