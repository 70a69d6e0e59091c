import type { SafetyQuestion } from '../../services/api/generated';

export interface QuestionFieldProps {
  question: SafetyQuestion;
  answer: unknown;
  error: string | undefined;
  onChange: (answer: unknown) => void;
}
