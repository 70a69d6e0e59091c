import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import type { SafetyQuestion, SafetyReportResponse } from '../../services/api/generated';
import { formatAnswer } from '../../utils/safetyLabels';
import { AppText } from '../ui/AppText';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';

const OVERVIEW_QUESTION_IDS = ['description', 'asset_id'];

function AnswerRow({
  question,
  answer,
}: {
  question: SafetyQuestion;
  answer: unknown;
}): ReactElement {
  const text = formatAnswer(question, answer, useCompanyTimeZone());
  if (question.type !== 'text') {
    return <LabelValueRow label={question.label} value={text} />;
  }
  return (
    <View accessible>
      <AppText variant="secondary" color="muted">
        {question.label}
      </AppText>
      <AppText variant="secondaryStrong">{text}</AppText>
    </View>
  );
}

export function ReportAnswersSection({ report }: { report: SafetyReportResponse }): ReactElement {
  const questions = report.questions.filter(
    ({ id }) => id in report.answers && !OVERVIEW_QUESTION_IDS.includes(id),
  );
  return (
    <>
      <SectionHeading title="Answers" />
      <Panel>
        {questions.map((question) => (
          <AnswerRow key={question.id} question={question} answer={report.answers[question.id]} />
        ))}
      </Panel>
    </>
  );
}
