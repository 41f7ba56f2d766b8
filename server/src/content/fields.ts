import { type Language, language } from '@telehf/domain/accounts/session';
import { requiredText } from '@telehf/domain/wire';
import * as z from 'zod';

/** A text in every language of the app. */
export function wording(maxLength: number): z.ZodType<Record<Language, string>> {
  return z.record(language, requiredText(maxLength));
}

/** For `.superRefine` on a list whose entries must differ in `field`. */
export function uniqueBy<Field extends string>(
  field: Field,
): (entries: Record<Field, string>[], context: z.RefinementCtx) => void {
  return (entries, context) => {
    const values = entries.map((entry) => entry[field]);
    for (const [index, value] of values.entries()) {
      if (values.indexOf(value) < index) {
        context.addIssue({ code: 'custom', path: [index, field], message: `"${value}" is used twice` });
      }
    }
  };
}
