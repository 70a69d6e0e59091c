import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCompanyTimeZone } from '../../hooks/useCompany';
import {
  convertToInstant,
  convertToLocalDateTime,
  getDeviceTimeZone,
  getTimeZoneName,
  type LocalDateTime,
} from '../../utils/timeZones';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { DateField } from '../ui/DateField';
import { FieldMessage } from '../ui/FieldMessage';
import { TimeField } from '../ui/TimeField';
import type { QuestionFieldProps } from './questionFieldProps';

export function DateTimeQuestionField({
  question,
  answer,
  error,
  onChange,
}: QuestionFieldProps): ReactElement {
  const timeZone = useCompanyTimeZone();
  const localTime = convertToLocalDateTime(String(answer), timeZone);
  const hint = timeZone === getDeviceTimeZone() ? undefined : `In ${getTimeZoneName(timeZone)}`;

  function changeLocalTime(changes: Partial<LocalDateTime>): void {
    onChange(convertToInstant({ ...localTime, ...changes }, timeZone));
  }

  return (
    <View role="group" aria-label={question.label}>
      <AppText variant="secondaryStrong" style={{ marginBottom: spacing.sm }}>
        {question.label}
      </AppText>
      <ColumnRow>
        <DateField
          label="Date"
          value={localTime.date}
          onChange={(date) => changeLocalTime({ date })}
        />
        <TimeField
          label="Time"
          value={localTime.time}
          onChange={(time) => changeLocalTime({ time })}
        />
      </ColumnRow>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
