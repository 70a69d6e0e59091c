import type { SafetyReportResponse } from '../../services/api/generated';
import { getSafetyQuestions } from '../../utils/safetyAnswers';

export const NEAR_MISS_ANSWERS = {
  near_miss_type: 'backing',
  potential_severity: 'serious',
  is_hazard_present: false,
  description: 'A hand walked behind the float.',
};

export function buildSafetyReport(
  overrides: Partial<SafetyReportResponse> = {},
): SafetyReportResponse {
  const { category = 'near_miss' } = overrides;
  return {
    id: 'report-1',
    companyId: 'company-1',
    clientId: 'client-1',
    category,
    catalogVersion: 1,
    questions: [...getSafetyQuestions(category)],
    answers: NEAR_MISS_ANSWERS,
    driverId: 'driver-1',
    driverName: 'Marco Vega',
    driverPhone: null,
    jobId: null,
    ticketNumber: null,
    assetId: null,
    unitNumber: null,
    isOutOfService: false,
    photos: [],
    missingPhotoIds: [],
    postAccidentDeadlines: null,
    submittedAt: '2027-01-12T15:00:00Z',
    reviewedAt: null,
    reviewerName: null,
    ...overrides,
  };
}
