import type { SafetyReportResponse } from '../../services/api/generated';
import { formatReportTitle, getReportFlags } from '../../utils/safetyLabels';
import { buildSafetyReport } from '../support/safetyReports';

test.each<[string, Partial<SafetyReportResponse>]>([
  ['Incident: Crash', { category: 'incident', answers: { incident_type: 'crash' } }],
  ['Near miss', { answers: { near_miss_type: 'other' } }],
  ['Near miss', { answers: { near_miss_type: 'added_in_a_later_catalog' } }],
  [
    'T-410: Horn, tires',
    { category: 'defect', unitNumber: 'T-410', answers: { defective_parts: ['horn', 'tires'] } },
  ],
])('a report is titled "%s"', (expectedTitle, overrides) => {
  expect(formatReportTitle(buildSafetyReport(overrides))).toBe(expectedTitle);
});

test('a review clears every flag but that of a unit still out of service', () => {
  const report = buildSafetyReport({
    category: 'defect',
    answers: { is_safe_to_operate: false, needs_roadside_assistance: true },
    unitNumber: 'T-410',
    isOutOfService: true,
    reviewedAt: '2027-01-12T16:00:00Z',
  });

  expect(getReportFlags(report).map(({ label }) => label)).toEqual(['T-410 is out of service']);
});
