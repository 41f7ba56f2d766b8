import * as z from 'zod';

import { person } from '../patients/people';
import { clockEvidence } from '../sync/phone-clock';
import { id, instant, requiredText, text } from '../wire';

export const MAX_REASON_LENGTH = 300;
export const MAX_INSTRUCTION_LENGTH = 500;
/** More would bury the rest of Today. A patient who has this many needs a phone call. */
export const MAX_UNREAD_INSTRUCTIONS = 3;

const queuedWrite = clockEvidence.extend({
  recorded_at: instant.nullish().describe('When the patient acted, by the client’s clock'),
  sent_at: instant.nullish(),
});

export const callRequestBody = queuedWrite.extend({ id, reason: text(MAX_REASON_LENGTH).nullish() });
export type CallRequestBody = z.infer<typeof callRequestBody>;

/** As its patient sees it. */
export const callRequest = z.object({
  id,
  received_at: instant,
  handled_at: instant.nullable().describe('When its task was completed'),
});
export type CallRequest = z.infer<typeof callRequest>;

export const newInstructionBody = z.object({
  id: id.optional().describe('Makes the request safe to repeat'),
  text: requiredText(MAX_INSTRUCTION_LENGTH),
});
export type NewInstructionBody = z.infer<typeof newInstructionBody>;

export const instruction = z.object({
  id,
  patient_id: id,
  text: z.string(),
  created_by: person,
  created_at: instant,
  delivered_at: instant.nullable().describe('When one of the patient’s devices said that it has it'),
  read_at: instant.nullable().describe('When the patient confirmed it'),
  withdrawn_at: instant.nullable(),
});
export type Instruction = z.infer<typeof instruction>;

export const instructionReceiptBody = queuedWrite.extend({
  id: id.describe('The instruction’s'),
  state: z.enum(['delivered', 'read']),
});
export type InstructionReceiptBody = z.infer<typeof instructionReceiptBody>;
