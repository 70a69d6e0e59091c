import type { AttentionReason, RouteState } from '../../services/api/generated';
import { getAttentionFlags, getJobStatusAppearance } from '../../utils/jobLabels';
import { buildJobSummary } from '../support/jobs';

test.each<[AttentionReason, RouteState[], string]>([
  ['oversize_without_permit', ['TX'], 'Oversize with no TX permit'],
  ['oversize_without_permit', ['TX', 'NM'], 'Oversize with no TX or NM permit'],
  ['oversize_without_permit', [], 'Oversize with no permit'],
  ['permit_blocked', ['NM', 'other'], 'Blocked NM and other-state permits'],
  ['blanket_limit_exceeded', ['TX'], 'Not covered by the TX blanket permit'],
])('%s in %j reads "%s"', (reason, states, expectedLabel) => {
  const job = buildJobSummary({
    attentionReasons: [reason],
    attentionStates: { [reason]: states },
  });

  expect(getAttentionFlags(job)).toMatchObject([{ label: expectedLabel }]);
});

test.each([
  ['2027-01-12T11:59:00Z', 'Due within 24 hours with no driver'],
  ['2027-01-12T12:01:00Z', 'Overdue with no driver'],
])('at %s an unassigned job due at noon reads "%s"', (now, expectedLabel) => {
  const job = buildJobSummary({
    scheduledAt: '2027-01-12T12:00:00Z',
    attentionReasons: ['unassigned_due_soon'],
  });

  expect(getAttentionFlags(job, Date.parse(now))).toMatchObject([{ label: expectedLabel }]);
});

test.each([
  [null, 'Returned'],
  ['2027-01-12T12:00:00Z', 'Rejected'],
])('a rejected job with closedAt=%s is labelled %s', (closedAt, expectedLabel) => {
  expect(getJobStatusAppearance({ status: 'rejected', closedAt }).label).toBe(expectedLabel);
});
