import { lazy, mixed, object, type Lazy, type Schema } from 'yup';

import type { SafetyCategory, SafetyQuestion, SafetyQuestionType } from '../services/api/generated';
import { SAFETY_QUESTIONS } from '../services/api/generated/rules';

/** By question id. A draft also keeps answers to questions that a later change has hidden. */
export type SafetyAnswers = Record<string, unknown>;

const MISSING_ANSWER_MESSAGES: Record<SafetyQuestionType, string> = {
  choice: 'Choose one.',
  multiple_choice: 'Choose at least one.',
  boolean: 'Choose Yes or No.',
  count: 'Enter a number.',
  datetime: 'Choose the date and time.',
  short_text: 'Fill this in.',
  text: 'Describe it in a few words.',
  asset: 'Choose the unit.',
};

export function getSafetyQuestions(category: SafetyCategory): readonly SafetyQuestion[] {
  return SAFETY_QUESTIONS[category];
}

export function listShownQuestions(
  category: SafetyCategory,
  answers: SafetyAnswers,
): SafetyQuestion[] {
  const shownQuestions: SafetyQuestion[] = [];
  const shownAnswers: SafetyAnswers = {};
  for (const question of getSafetyQuestions(category)) {
    const { id, shownWhen } = question;
    if (shownWhen === null || shownAnswers[shownWhen.questionId] === shownWhen.answer) {
      shownQuestions.push(question);
      shownAnswers[id] = answers[id];
    }
  }
  return shownQuestions;
}

function isAnswered(answer: unknown): boolean {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  return Array.isArray(answer) ? answer.length > 0 : answer !== undefined && answer !== null;
}

export function listChoices(answer: unknown): string[] {
  return [answer].flat().filter((choice) => typeof choice === 'string');
}

/** Returns what is submitted: the answers to the shown questions. */
export function pickShownAnswers(category: SafetyCategory, answers: SafetyAnswers): SafetyAnswers {
  const entries = listShownQuestions(category, answers).map(({ id }) => [id, answers[id]] as const);
  return Object.fromEntries(entries.filter(([, answer]) => isAnswered(answer)));
}

export function buildDefaultAnswers(category: SafetyCategory, now: Date): SafetyAnswers {
  const defaults: Partial<Record<SafetyQuestionType, unknown>> = {
    count: 1,
    datetime: now.toISOString(),
  };
  return Object.fromEntries(
    getSafetyQuestions(category).map(({ id, type }) => [id, defaults[type]]),
  );
}

function createAnswerSchema({ type, isOptional }: SafetyQuestion): Schema {
  return mixed()
    .test('required', MISSING_ANSWER_MESSAGES[type], (answer) => isOptional || isAnswered(answer))
    .test('past', 'Choose a time that has already passed.', (answer) => {
      const isInFuture = type === 'datetime' && Date.parse(String(answer)) > Date.now();
      return !isInFuture;
    });
}

export function createAnswersSchema(category: SafetyCategory): Lazy<SafetyAnswers> {
  return lazy((answers: SafetyAnswers) => {
    const questions = listShownQuestions(category, answers);
    return object(
      Object.fromEntries(questions.map((question) => [question.id, createAnswerSchema(question)])),
    );
  });
}
