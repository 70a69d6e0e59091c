import type { FieldError, FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type ValidateOptions } from 'yup';

function getFirstErrorByField({ inner }: ValidationError): Record<string, FieldError> {
  const errorsByField: Record<string, FieldError> = {};
  for (const { path, type = 'validation', message } of inner) {
    errorsByField[path || 'root'] ??= { type, message };
  }
  return errorsByField;
}

/**
 * Validates a form that has no nested fields. Metro resolves `@hookform/resolvers/yup` to its
 * CommonJS build, which would add a second copy of react-hook-form to the bundle.
 */
export function createYupResolver<Values extends FieldValues>(schema: {
  validate(values: unknown, options: ValidateOptions): Promise<Values>;
}): Resolver<Values> {
  return async (values) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      return { values: {}, errors: getFirstErrorByField(error) as FieldErrors<Values> };
    }
  };
}
