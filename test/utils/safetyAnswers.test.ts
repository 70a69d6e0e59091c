import type { ValidationError } from 'yup';

import type { SafetyCategory } from '../../services/api/generated';
import {
  createAnswersSchema,
  pickShownAnswers,
  type SafetyAnswers,
} from '../../utils/safetyAnswers';
import safetyAnswerCases from '../fixtures/safetyAnswerCases.json';

async function findInvalidIds(category: SafetyCategory, answers: SafetyAnswers) {
  return createAnswersSchema(category)
    .validate(answers, { abortEarly: false })
    .then(
      () => [],
      (error: ValidationError) => error.inner.map(({ path }) => path),
    );
}

test.each(safetyAnswerCases)(
  'required answers match the server for $name',
  async ({ category, answers, expectedMissingIds }) => {
    const invalidIds = await findInvalidIds(category as SafetyCategory, answers);

    expect(new Set(invalidIds)).toEqual(new Set(expectedMissingIds));
  },
);

test('a time in the future is invalid', async () => {
  const invalidIds = await findInvalidIds('incident', { occurred_at: '2199-01-01T00:00:00Z' });

  expect(invalidIds).toContain('occurred_at');
});

test('hidden and blank answers are not submitted', () => {
  const answers = {
    is_hazard_present: false,
    hazard_location: 'CR 300',
    prevention_suggestion: ' ',
  };

  expect(pickShownAnswers('near_miss', answers)).toEqual({ is_hazard_present: false });
});
