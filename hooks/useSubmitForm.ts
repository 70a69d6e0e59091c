import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { AnyObjectSchema, ObjectSchema } from 'yup';

import { applyFieldErrors } from './applyFieldErrors';

interface SubmitFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  fieldByErrorCode?: Record<string, FieldPath<NoInfer<Values>>>;
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
}

export interface SubmitFormState {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A failure of `onSubmit` that belongs to no single field. */
  error: string | undefined;
}

interface SubmitForm<Values extends FieldValues> extends SubmitFormState {
  control: Control<Values>;
  focusField: (name: FieldPath<Values>) => void;
}

/** A validated form that shows a failure of `onSubmit` and keeps what was typed. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldByErrorCode,
  onSubmit,
}: SubmitFormOptions<Values>): SubmitForm<Values> {
  const form = useForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const validateAndSubmit = form.handleSubmit((values) =>
    onSubmit(values).catch((error) => applyFieldErrors(error, form, fieldByErrorCode)),
  );

  function submit(): void {
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) {
      void validateAndSubmit();
    }
  }

  return {
    control: form.control,
    submit,
    focusField: form.setFocus,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    isSubmitting,
    error: errors.root?.message,
  };
}
