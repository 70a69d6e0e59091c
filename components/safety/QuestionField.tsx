import type { ReactElement } from 'react';

import { MAX_COUNT_ANSWER, MAX_TEXT_LENGTH } from '../../services/api/generated/rules';
import { listChoices } from '../../utils/safetyAnswers';
import { ChoiceChips } from '../ui/ChoiceChips';
import { NumberStepper } from '../ui/NumberStepper';
import { TextField } from '../ui/TextField';
import { DateTimeQuestionField } from './DateTimeQuestionField';
import type { QuestionFieldProps } from './questionFieldProps';
import { UnitQuestionField } from './UnitQuestionField';

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function toggleChoice(choices: string[], choice: string): string[] {
  return choices.includes(choice)
    ? choices.filter((other) => other !== choice)
    : [...choices, choice];
}

export function QuestionField(props: QuestionFieldProps): ReactElement {
  const { question, answer, error, onChange } = props;
  const { type, label } = question;
  const options = Object.entries(question.options).map(([value, text]) => ({ value, label: text }));

  switch (type) {
    case 'choice':
    case 'boolean':
      return (
        <ChoiceChips<unknown>
          isGrid
          isSingleChoice
          label={label}
          options={type === 'boolean' ? BOOLEAN_OPTIONS : options}
          values={[answer]}
          error={error}
          onToggle={onChange}
        />
      );
    case 'multiple_choice':
      return (
        <ChoiceChips
          isGrid
          label={label}
          options={options}
          values={listChoices(answer)}
          error={error}
          onToggle={(choice) => onChange(toggleChoice(listChoices(answer), choice))}
        />
      );
    case 'count':
      return (
        <NumberStepper
          label={label}
          value={Number(answer)}
          min={1}
          max={MAX_COUNT_ANSWER}
          error={error}
          onChange={onChange}
        />
      );
    case 'short_text':
    case 'text':
      return (
        <TextField
          label={question.isOptional ? `${label} (optional)` : label}
          value={String(answer ?? '')}
          multiline={type === 'text'}
          maxLength={MAX_TEXT_LENGTH}
          error={error}
          onChangeText={onChange}
        />
      );
    case 'datetime':
      return <DateTimeQuestionField {...props} />;
    case 'asset':
      return <UnitQuestionField {...props} />;
  }
}
