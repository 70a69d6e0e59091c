import type { ReactElement } from 'react';

import { ASSET_TYPE_LABELS } from '../../constants/assets';
import { useAllAssets } from '../../hooks/useAssets';
import { useJobInProgress } from '../../hooks/useJobInProgress';
import { joinDetails } from '../../utils/text';
import { SelectField } from '../ui/SelectField';
import type { QuestionFieldProps } from './questionFieldProps';

/** Lists the units of the driver's current job first. */
export function UnitQuestionField({
  question,
  answer,
  error,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { data: assets } = useAllAssets();
  const job = useJobInProgress();
  const options = (assets ?? [])
    .filter(({ status }) => status !== 'retired')
    .map(({ id, type, unitNumber }) => {
      const isCurrent = [job?.truckUnitNumber, job?.trailerUnitNumber].includes(unitNumber);
      const description = joinDetails(ASSET_TYPE_LABELS[type], isCurrent && 'On your current job');
      return { value: id, label: unitNumber, description, isCurrent };
    })
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));

  return (
    <SelectField<unknown>
      label={question.label}
      placeholder="Choose a unit"
      options={options}
      value={answer}
      emptyMessage={
        assets
          ? 'The office hasn’t added any units yet.'
          : 'The unit list loads when you have signal.'
      }
      error={error}
      onChange={onChange}
    />
  );
}
