import { ASSET_STATUS_APPEARANCES } from '../constants/assets';
import { SAFETY_CATEGORY_APPEARANCES, SAFETY_REPORT_APPEARANCES } from '../constants/safety';
import type { StatusAppearance } from '../constants/theme';
import type {
  SafetyCategory,
  SafetyQuestion,
  SafetyReportSummary,
} from '../services/api/generated';
import { formatCoordinates, type Coordinates } from './coordinates';
import { getSafetyQuestions, listChoices, type SafetyAnswers } from './safetyAnswers';
import { formatCount } from './text';
import { formatDateTime } from './times';

/** What a report has both in the queue and on the server. */
export interface SafetyReportContent {
  category: SafetyCategory;
  answers: SafetyAnswers;
  submittedAt: string;
  unitNumber?: string | null;
}

interface PhotoLocation {
  lat: number | null;
  lng: number | null;
}

const TITLE_QUESTION_IDS: Record<SafetyCategory, string> = {
  incident: 'incident_type',
  near_miss: 'near_miss_type',
  defect: 'defective_parts',
};

function formatChoices(question: SafetyQuestion | undefined, choices: string[]): string {
  return choices
    .flatMap((choice) => question?.options[choice] ?? [])
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

export function formatAnswer(question: SafetyQuestion, answer: unknown, timeZone: string): string {
  switch (question.type) {
    case 'choice':
    case 'multiple_choice':
      return formatChoices(question, listChoices(answer));
    case 'boolean':
      return answer ? 'Yes' : 'No';
    case 'datetime':
      return formatDateTime(String(answer), timeZone);
    default:
      return String(answer);
  }
}

/** "Incident: Crash", "Near miss" or "T-410: Service brakes, tires". */
export function formatReportTitle({ category, answers, unitNumber }: SafetyReportContent): string {
  const questionId = TITLE_QUESTION_IDS[category];
  const subject = formatChoices(
    getSafetyQuestions(category).find(({ id }) => id === questionId),
    listChoices(answers[questionId]).filter((choice) => choice !== 'other'),
  );
  const categoryLabel = SAFETY_CATEGORY_APPEARANCES[category].label;
  if (subject === '') {
    return unitNumber ? `${unitNumber}: Defect` : categoryLabel;
  }
  return `${unitNumber ?? categoryLabel}: ${subject}`;
}

export function getReportStatusAppearance(
  { reviewedAt }: SafetyReportSummary,
  isOfficeUser: boolean,
): StatusAppearance {
  if (reviewedAt !== null) {
    return SAFETY_REPORT_APPEARANCES.reviewed;
  }
  return isOfficeUser ? SAFETY_REPORT_APPEARANCES.new : SAFETY_REPORT_APPEARANCES.sent;
}

/** What the office has to act on. A unit stays flagged after the review, until its repair. */
export function getReportFlags(report: SafetyReportSummary): StatusAppearance[] {
  const { answers, reviewedAt } = report;
  const flags: StatusAppearance[] = [];
  if (!reviewedAt && answers.has_injuries) {
    flags.push({ label: 'Injuries reported', tone: 'danger', icon: 'medkit' });
  }
  if (!reviewedAt && report.postAccidentDeadlines) {
    flags.push({ label: 'Drug and alcohol tests may be due', tone: 'danger', icon: 'flask' });
  }
  if (!reviewedAt && answers.needs_roadside_assistance) {
    flags.push({ label: 'Needs roadside help', tone: 'danger', icon: 'call' });
  }
  if (!reviewedAt && answers.is_hazard_present) {
    flags.push({ label: 'The danger is still there', tone: 'warning', icon: 'warning' });
  }
  if (report.isOutOfService && !answers.is_safe_to_operate) {
    flags.push({
      ...ASSET_STATUS_APPEARANCES.out_of_service,
      label: `${report.unitNumber} is out of service`,
    });
  }
  return flags;
}

export function getPhotoPosition({ lat, lng }: PhotoLocation): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function formatPhotoLocation(photo: PhotoLocation): string {
  const position = getPhotoPosition(photo);
  return position ? formatCoordinates(position) : 'Location unavailable';
}

export function formatPhotoCount(count: number): string {
  return count === 0 ? 'No photos' : formatCount(count, 'photo');
}

/** Names the first question to fix, which a long form may have scrolled out of view. */
export function formatInvalidQuestions([first, ...others]: SafetyQuestion[]): string | undefined {
  const suffix = others.length > 0 ? ` and ${others.length} more.` : '';
  return first && `Check “${first.label}”${suffix}`;
}
