import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SAFETY_CATEGORY_APPEARANCES } from '../../constants/safety';
import { spacing } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobInProgress } from '../../hooks/useJobInProgress';
import { useSafetyDraft } from '../../hooks/useSafetyDraft';
import { useServices } from '../../hooks/useServices';
import type { SafetyCategory } from '../../services/api/generated';
import {
  buildDefaultAnswers,
  createAnswersSchema,
  listShownQuestions,
  type SafetyAnswers,
} from '../../utils/safetyAnswers';
import { formatInvalidQuestions } from '../../utils/safetyLabels';
import { joinDetails } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DetailHeader } from '../ui/DetailHeader';
import { FormContainer } from '../ui/FormContainer';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { ScreenContainer } from '../ui/ScreenContainer';
import { showSuccessToast } from '../ui/toast';
import { DraftPhotosSection } from './DraftPhotosSection';
import { EmergencyNotice } from './EmergencyNotice';
import { QuestionField } from './QuestionField';

const STORAGE_FAILURE_MESSAGE =
  'The report wasn’t saved. Free up storage on this phone and try again.';

/** Every change is saved to the category's draft, so leaving the screen needs no confirmation. */
export function SafetyReportForm({ category }: { category: SafetyCategory }): ReactElement {
  const { safetyDrafts } = useServices();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const draft = useSafetyDraft(category);
  const jobInProgress = useJobInProgress();
  const currentJob = jobInProgress
    ? { id: jobInProgress.id, ticketNumber: jobInProgress.ticketNumber }
    : null;
  const linkedJob = draft?.job === undefined ? currentJob : draft.job;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const form = useForm<SafetyAnswers>({
    resolver: yupResolver(createAnswersSchema(category)),
    defaultValues: { ...buildDefaultAnswers(category, new Date()), ...draft?.answers },
  });
  const { errors, isSubmitted, isSubmitting, isSubmitSuccessful } = form.formState;
  const answers = useWatch({ control: form.control });
  const questions = listShownQuestions(category, answers);

  function changeAnswer(questionId: string, answer: unknown): void {
    form.setValue(questionId, answer, { shouldValidate: isSubmitted });
    safetyDrafts.saveAnswers(category, form.getValues(), linkedJob);
  }

  const submitReport = form.handleSubmit(async (validAnswers) => {
    try {
      safetyDrafts.saveAnswers(category, validAnswers, linkedJob);
      await safetyDrafts.submit(category);
    } catch {
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      return;
    }
    showSuccessToast(
      'Report saved',
      isOnline ? 'Sending it to the office.' : 'It sends when you have signal.',
    );
    goBack();
  });

  function discardDraft(): void {
    setIsConfirmingDiscard(false);
    void safetyDrafts.discard(category);
    goBack();
  }

  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={SAFETY_CATEGORY_APPEARANCES[category].label}
          subtitle={joinDetails(
            draft ? 'Draft saved' : 'New report',
            linkedJob && `#${linkedJob.ticketNumber}`,
          )}
          actions={
            draft && (
              <IconButton
                icon="trash-outline"
                label="Discard draft"
                onPress={() => setIsConfirmingDiscard(true)}
              />
            )
          }
        />
      }
    >
      <FormContainer
        error={
          errors.root?.message ?? formatInvalidQuestions(questions.filter(({ id }) => errors[id]))
        }
        footer={
          <ActionButton
            shouldGrow
            variant="accent"
            label="Submit report"
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={() => void submitReport()}
          />
        }
      >
        {category === 'incident' && <EmergencyNotice />}
        <Panel contentStyle={{ gap: spacing.lg }}>
          {questions.map((question) => (
            <QuestionField
              key={question.id}
              question={question}
              answer={answers[question.id]}
              error={errors[question.id]?.message}
              onChange={(answer) => changeAnswer(question.id, answer)}
            />
          ))}
        </Panel>
        <DraftPhotosSection category={category} />
      </FormContainer>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard this report?"
        message="Its answers and photos will be deleted from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        isDestructive
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </ScreenContainer>
  );
}
