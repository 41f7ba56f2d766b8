import * as z from 'zod';

export const MAX_PAGE_SIZE = 500;
/** Every answer carries the server's time, which is how the app tells ours from a captive portal's. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** Every answer names the database's last restore. When that changes, the server may have lost what it had confirmed. */
export const RESTORE_ID_HEADER = 'x-restore-id';
/** That header's value on a database that was never restored. */
export const NEVER_RESTORED = 'none';
/** A random value on a write. Sent again with the same request, it gets the first answer. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

interface Problem {
  message: string;
  params: { code: string };
  path?: string[];
}

/** Options for `.refine`: the API answers with `code` and `message`, and the app translates `code`. */
export function problem(code: string, message: string, field?: string): Problem {
  return { message, params: { code }, ...(field && { path: [field] }) };
}

export function problemCode(issue: z.core.$ZodIssue): string | undefined {
  const code: unknown = issue.code === 'custom' ? issue.params?.code : undefined;
  return typeof code === 'string' ? code : undefined;
}

export const id = z.guid().toLowerCase();
/** Seconds may be left out, as Java does on the full minute. In the outermost years, UTC may have no such form. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
    'Must be an ISO 8601 time with an offset, such as 2027-03-10T08:30:00+01:00',
  )
  .refine((value) => !/^(0000|9999)/.test(value), 'The year must be from 0001 to 9998');
export const date = z.iso.date();
/** A date field takes a year typed as "26" for the year 26. */
export const recentDate = date.refine(
  (value) => value >= '1900' && value < '2200',
  problem('implausible_year', 'Check the year'),
);
/** A form's date field, which may be left empty. */
export const optionalDay = z.union([date, z.literal('').transform(() => undefined)]);

/** Trimmed free text. NUL is refused because PostgreSQL cannot store it. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !value.includes('\0'), problem('control_character', 'Contains a NUL character'));
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

export const idParams = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

export const pageQuery = z.object({
  cursor: text(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const errorBody = z.object({
  error: z.string(),
  message: z.string(),
  field: z.string().optional(),
  audience: z.literal('staff').optional().describe('Set where staff are told the error in other words'),
});
export type ErrorBody = z.infer<typeof errorBody>;

export function issueToErrorBody(issue: z.core.$ZodIssue): ErrorBody {
  const field = issue.path.join('.');
  return {
    error: problemCode(issue) ?? 'invalid',
    message: field ? `${field}: ${issue.message}` : issue.message,
    ...(field && { field }),
  };
}

export function firstError(error: z.ZodError): ErrorBody {
  const [issue] = error.issues;
  return issue ? issueToErrorBody(issue) : { error: 'invalid', message: error.message };
}
