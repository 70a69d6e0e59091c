import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/getErrorMessage';

// The messages in `ApiError.fields` are technical, so they are never shown.
const INVALID_FIELD_MESSAGE = 'Check this and try again.';

/**
 * Shows a failed save on the form. An error whose code is in `fieldByErrorCode` goes on that
 * field alone. Any other error goes in `errors.root`, and marks the fields that the server named.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldByErrorCode: Record<string, FieldPath<Values>> = {},
): void {
  const message = getErrorMessage(error);
  const apiError = error instanceof ApiError ? error : undefined;

  const mappedField = fieldByErrorCode[apiError?.code ?? ''];
  if (mappedField) {
    form.setError(mappedField, { message }, { shouldFocus: true });
    return;
  }

  form.setError('root', { message });
  Object.keys(apiError?.fields ?? {})
    .filter((name): name is FieldPath<Values> => name in form.getValues())
    .forEach((name, index) =>
      form.setError(name, { message: INVALID_FIELD_MESSAGE }, { shouldFocus: index === 0 }),
    );
}
