import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { AnyObjectSchema, ObjectSchema } from 'yup';

import { createYupResolver } from '../utils/createYupResolver';
import { applyFieldErrors } from './applyFieldErrors';

interface SubmitFormOptions<Values extends FieldValues, Result> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  fieldByErrorCode?: Record<string, FieldPath<NoInfer<Values>>>;
  onSubmit: (values: NoInfer<Values>) => Promise<Result>;
  /** Runs once `hasUnsavedChanges` is false, if the form is still mounted. Leave the screen here. */
  onSuccess?: (result: Result, values: NoInfer<Values>) => void;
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
  setValues: (values: Values) => void;
}

/** A validated form that shows a failure of `onSubmit` and keeps what was typed. */
export function useSubmitForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  fieldByErrorCode,
  onSubmit,
  onSuccess,
}: SubmitFormOptions<Values, Result>): SubmitForm<Values> {
  const form = useForm<Values>({
    resolver: createYupResolver(schema as AnyObjectSchema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [submission, setSubmission] = useState<{ result: Result; values: Values }>();
  const validateAndSubmit = form.handleSubmit((values) =>
    onSubmit(values).then(
      (result) => setSubmission({ result, values }),
      (error) => applyFieldErrors(error, form, fieldByErrorCode),
    ),
  );

  const reportSuccess = useEffectEvent((result: Result, values: Values) =>
    onSuccess?.(result, values),
  );
  useEffect(() => {
    if (submission) {
      reportSuccess(submission.result, submission.values);
    }
  }, [submission]);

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
    setValues: (values) => form.reset(values, { keepDefaultValues: true }),
    hasUnsavedChanges: isDirty && !submission,
    isSubmitting,
    error: errors.root?.message,
  };
}
