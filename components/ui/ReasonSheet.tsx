import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { MAX_TEXT_LENGTH } from '../../services/api/generated/rules';
import { createYupResolver } from '../../utils/createYupResolver';
import { ChipScroller } from './ChipScroller';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { FormTextField } from './FormTextField';
import { OptionChip } from './OptionChip';

const reasonSchema = object({
  reason: string()
    .trim()
    .required('Enter a reason.')
    .max(MAX_TEXT_LENGTH, `Keep it under ${MAX_TEXT_LENGTH} characters.`),
});

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  /** Common reasons that fill the field in one tap. */
  suggestions?: readonly string[];
  onConfirm: (reason: string) => void;
}

/** A confirmation that requires a reason. The text is kept until the component unmounts. */
export function ReasonSheet({
  suggestions,
  onConfirm,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: createYupResolver(reasonSchema),
    defaultValues: { reason: '' },
  });

  return (
    <ConfirmSheet {...sheetProps} onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}>
      {children}
      <FormTextField control={control} name="reason" label="Reason" multiline />
      {suggestions && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <OptionChip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </ChipScroller>
      )}
    </ConfirmSheet>
  );
}
