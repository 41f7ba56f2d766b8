import * as z from 'zod';

export const contentKey = z
  .string()
  .regex(/^[a-z][a-z0-9_-]{0,63}$/, 'Must start with a small letter, and hold only small letters, digits, _ and -');

const bound = z.int().min(0).max(1_000_000);

const anyQuestion = z.object({
  key: contentKey,
  text: z.string(),
  /** Points by option, by `yes` and `no`, or by the number from which they apply. */
  score_map: z.record(z.string(), z.int().min(0).max(1000)).optional(),
});

export const choiceQuestion = anyQuestion.extend({
  type: z.literal('single_choice'),
  options: z.array(z.object({ value: contentKey, text: z.string() })),
});

export const yesNoQuestion = anyQuestion.extend({ type: z.literal('yes_no') });

export const numberQuestion = anyQuestion.extend({
  type: z.literal('number'),
  min: bound,
  max: bound,
  decimals: z.int().min(0).max(2).optional(),
});

export const scaleQuestion = anyQuestion.extend({
  type: z.literal('scale'),
  min: bound,
  max: bound,
  min_label: z.string(),
  max_label: z.string(),
});

export const question = z.discriminatedUnion('type', [choiceQuestion, yesNoQuestion, numberQuestion, scaleQuestion]);
export type Question = z.infer<typeof question>;

export const answers = z.record(z.string().max(64), z.union([z.string(), z.number(), z.boolean()]));
export type Answers = z.infer<typeof answers>;
export type Answer = Answers[string];

function answerTo(asked: Question): z.ZodType<Answer> {
  if (asked.type === 'yes_no') return z.boolean();
  if (asked.type === 'single_choice') return z.enum(asked.options.map((option) => option.value));
  const mayHaveFraction = asked.type === 'number' && Boolean(asked.decimals);
  return (mayHaveFraction ? z.number() : z.int()).min(asked.min).max(asked.max);
}

/** One fitting answer to every question, and nothing else. */
export function answersTo(questions: readonly Question[]): z.ZodType<Answers> {
  return z.strictObject(Object.fromEntries(questions.map((asked) => [asked.key, answerTo(asked)])));
}
