import { problemCode } from '@telehf/domain/wire';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import type { Failure } from './api/client';
import { errorText } from './i18n';

export function issueText(issue: z.core.$ZodIssue): string {
  const code = problemCode(issue);
  if (code && issue.code === 'custom') return errorText({ error: code, message: issue.message }, issue.params);
  if (issue.input === null || issue.input === undefined) return errorText({ error: 'not_chosen' });
  if (issue.input === '') return errorText({ error: 'required' });
  if (issue.code === 'too_big' && issue.origin === 'string')
    return errorText({ error: 'too_long' }, { max: issue.maximum });
  return errorText({ error: 'invalid' });
}

/** A form checked by one of the domain's schemas. An error belongs to its top-level field, in the user's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({
    defaultValues,
    mode: 'onTouched',
    resolver(typed) {
      const parsed = schema.safeParse(typed, { reportInput: true });
      if (parsed.success) return { values: parsed.data, errors: {} };
      // Reversed, so that each field keeps its first issue.
      const errors = [...parsed.error.issues]
        .reverse()
        .map((issue) => [issue.path[0], { type: issue.code, message: issueText(issue) }]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
    },
  });
}

/** Shows the server's refusal beside the field that it names, or else as the form's own error. */
export function showFailure<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  failure: Omit<Failure, 'status' | 'message'> & Partial<Failure>,
): void {
  const field = failure.field?.split('.')[0];
  const name = field && field in form.getValues() ? (field as Path<Typed>) : 'root';
  form.setError(name, { type: failure.error, message: errorText(failure) }, { shouldFocus: true });
}
