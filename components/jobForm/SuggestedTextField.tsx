import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { matchesSearch } from '../../utils/text';
import { ChipScroller } from '../ui/ChipScroller';
import { FormTextField } from '../ui/FormTextField';
import { OptionChip } from '../ui/OptionChip';
import type { JobFieldsProps } from './jobFieldsProps';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestedTextFieldProps extends JobFieldsProps {
  name: 'customer' | 'pickup' | 'dropoff';
  label: string;
  placeholder?: string;
  suggestions: readonly string[] | undefined;
}

/** A text field with the recent values that match what has been typed, until one is chosen. */
export function SuggestedTextField({
  suggestions = [],
  ...fieldProps
}: SuggestedTextFieldProps): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const typedText = field.value.trim();
  const matches = suggestions.includes(typedText)
    ? []
    : suggestions.filter((suggestion) => matchesSearch(suggestion, typedText));

  return (
    <>
      <FormTextField autoCapitalize="words" autoCorrect={false} {...fieldProps} />
      {matches.length > 0 && (
        <ChipScroller>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <OptionChip
              key={suggestion}
              label={suggestion}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
