import { useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { useJobInProgress } from '../../hooks/useJobInProgress';
import { useSafetyDraft } from '../../hooks/useSafetyDraft';
import { useStores } from '../../hooks/useStores';
import type { SafetyCategory } from '../../services/api/generated';
import type { QueuedJob } from '../../services/queue/queueItem';
import { createYupResolver } from '../../utils/createYupResolver';
import {
  buildDefaultAnswers,
  createAnswersSchema,
  type SafetyAnswers,
} from '../../utils/safetyAnswers';

const STORAGE_FAILURE_MESSAGE =
  'The report wasn’t saved. Free up storage on this phone and try again.';

interface SafetyReportFormState {
  answers: SafetyAnswers;
  errors: FieldErrors<SafetyAnswers>;
  hasDraft: boolean;
  isBusy: boolean;
  linkedJob: QueuedJob | null;
  changeAnswer: (questionId: string, answer: unknown) => void;
  submit: () => void;
}

/** Starts from the category's draft and saves every change to it. */
export function useSafetyReportForm(
  category: SafetyCategory,
  onQueued: () => void,
): SafetyReportFormState {
  const { safetyDrafts } = useStores();
  const draft = useSafetyDraft(category);
  const job = useJobInProgress();
  const currentJob = job ? { id: job.id, ticketNumber: job.ticketNumber } : null;
  const linkedJob = draft?.job === undefined ? currentJob : draft.job;

  const form = useForm<SafetyAnswers>({
    resolver: createYupResolver(createAnswersSchema(category)),
    defaultValues: { ...buildDefaultAnswers(category, new Date()), ...draft?.answers },
  });
  const { errors, isSubmitted, isSubmitting, isSubmitSuccessful } = form.formState;
  const answers = useWatch({ control: form.control });

  function changeAnswer(questionId: string, answer: unknown): void {
    form.setValue(questionId, answer, { shouldValidate: isSubmitted });
    safetyDrafts.saveAnswers(category, form.getValues(), linkedJob);
  }

  async function queueReport(validAnswers: SafetyAnswers): Promise<void> {
    safetyDrafts.saveAnswers(category, validAnswers, linkedJob);
    try {
      await safetyDrafts.submit(category);
    } catch {
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      return;
    }
    onQueued();
  }

  return {
    answers,
    errors,
    hasDraft: draft !== undefined,
    isBusy: isSubmitting || isSubmitSuccessful,
    linkedJob,
    changeAnswer,
    submit: () => void form.handleSubmit(queueReport)(),
  };
}
