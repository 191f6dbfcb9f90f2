import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Validates a form with `schema`, and keeps the first error of each field. Metro resolves
 * `@hookform/resolvers` to its CommonJS build, which would bundle react-hook-form a second time.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
