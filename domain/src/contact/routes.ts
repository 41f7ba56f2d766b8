import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { writeReply } from '../vitals/schemas';
import { pageOf, pageQuery } from '../wire';
import { callRequestBody, instruction, instructionReceiptBody, newInstructionBody } from './schemas';

const QUEUED = { method: 'POST', roles: ['patient'], about: 'caller', openDuring: 'queue', reply: writeReply } as const;
const OF_PATIENT = { path: '/patients/:id/instructions', about: 'one patient' } as const;
const CARE_TEAM = ['specialist', 'assistant'] as const;

export const CONTACT_ROUTES = routes({
  requestCall: {
    ...QUEUED,
    path: '/call-requests',
    summary: 'Asks for a phone call. Requests share one task for as long as that is open',
    body: callRequestBody,
  },
  storeInstructionReceipt: {
    ...QUEUED,
    path: '/instruction-receipts',
    summary: 'An instruction that the server does not know, as after a restore, is passed over',
    body: instructionReceiptBody,
  },
  listInstructions: { ...OF_PATIENT, method: 'GET', roles: STAFF_ROLES, query: pageQuery, reply: pageOf(instruction) },
  sendInstruction: { ...OF_PATIENT, method: 'POST', roles: CARE_TEAM, body: newInstructionBody, reply: instruction },
  withdrawInstruction: { method: 'DELETE', path: '/instructions/:id', roles: CARE_TEAM, about: 'one patient' },
});
