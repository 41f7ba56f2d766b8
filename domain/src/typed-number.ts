import * as z from 'zod';

export type TypedNumber = { value: number } | { error: 'required' | 'not_a_number' | 'not_whole' };

interface Notation {
  /** 0 refuses a fraction; more rounds half up to that many places. */
  decimals: number;
  /** Units that may follow the number, in lower case. */
  units?: readonly string[];
}

const NUMBER_WITH_UNIT = /^(\d{1,9})(?:[.,](\d*))?\s*(.*)$/s;

/** Reads a number as people type or paste it: with a comma or a point, full-width digits, or its unit. */
export function parseTypedNumber(typed: string, { decimals, units = [] }: Notation): TypedNumber {
  const cleaned = typed
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .trim()
    .toLowerCase();
  if (cleaned === '') return { error: 'required' };
  const [, whole, fraction = '', unit = ''] = NUMBER_WITH_UNIT.exec(cleaned) ?? [];
  if (whole === undefined || (unit !== '' && !units.includes(unit))) return { error: 'not_a_number' };
  if (decimals === 0) return /[1-9]/.test(fraction) ? { error: 'not_whole' } : { value: Number(whole) };

  // Rounded from the digits themselves, which floating point would blur.
  const kept = Number(whole + fraction.padEnd(decimals, '0').slice(0, decimals));
  const roundsUp = Number(fraction[decimals] ?? 0) >= 5;
  return { value: (kept + (roundsUp ? 1 : 0)) / 10 ** decimals };
}

export interface NumberField extends Notation {
  min: number;
  max: number;
  /** Replaces `out_of_range` for a value that needs another message. */
  rangeProblem?: (value: number) => string | undefined;
}

/** A form field's text as a number in its range. A problem carries its code and the range as `params`. */
export function typedNumber(field: NumberField): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const { min, max } = field;
    const parsed = parseTypedNumber(typed, field);
    if ('value' in parsed && parsed.value >= min && parsed.value <= max) return parsed.value;
    const code = 'error' in parsed ? parsed.error : (field.rangeProblem?.(parsed.value) ?? 'out_of_range');
    context.addIssue({ code: 'custom', message: code, params: { code, min, max } });
    return z.NEVER;
  });
}
