import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SAFETY_CATEGORY_APPEARANCES } from '../../constants/safety';
import { spacing } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import { useStores } from '../../hooks/useStores';
import type { SafetyCategory } from '../../services/api/generated';
import { listShownQuestions } from '../../utils/safetyAnswers';
import { formatInvalidQuestions } from '../../utils/safetyLabels';
import { joinDetails } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DetailHeader } from '../ui/DetailHeader';
import { FormContainer } from '../ui/FormContainer';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { ScreenContainer } from '../ui/ScreenContainer';
import { showSuccessToast } from '../ui/toast';
import { DraftPhotosSection } from './DraftPhotosSection';
import { EmergencyNotice } from './EmergencyNotice';
import { QuestionField } from './QuestionField';
import { useSafetyReportForm } from './useSafetyReportForm';

/** Every change is saved to the category's draft, so leaving the screen needs no confirmation. */
export function SafetyReportForm({ category }: { category: SafetyCategory }): ReactElement {
  const { safetyDrafts } = useStores();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const queuedMessage = useQueuedAppearance().label;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function finishReport(): void {
    showSuccessToast('Report filed', queuedMessage);
    // The driver may have left while the report waited for a photo's position.
    if (navigation.isFocused()) {
      goBack();
    }
  }

  function discardDraft(): void {
    setIsConfirmingDiscard(false);
    void safetyDrafts.discard(category);
    goBack();
  }

  const { answers, errors, hasDraft, isBusy, linkedJob, changeAnswer, submit } =
    useSafetyReportForm(category, finishReport);
  const questions = listShownQuestions(category, answers);
  const invalidQuestions = questions.filter(({ id }) => errors[id]);

  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={SAFETY_CATEGORY_APPEARANCES[category].label}
          subtitle={joinDetails(
            hasDraft ? 'Draft saved' : 'New report',
            linkedJob && `#${linkedJob.ticketNumber}`,
          )}
          actions={
            hasDraft && (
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
        error={errors.root?.message ?? formatInvalidQuestions(invalidQuestions)}
        footer={
          <ActionButton
            shouldGrow
            variant="accent"
            label="Submit report"
            isBusy={isBusy}
            onPress={submit}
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
        {answers.is_safe_to_operate === false && (
          <Notice
            tone="warning"
            message="This report takes the unit out of service until the office records its repair."
          />
        )}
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
