import { toInstant } from '@telehf/domain/time';
import { sql } from 'kysely';

import { presentInstruction } from '../contact/read-instructions';
import { readEntries, type Source, step } from './source';

export const callRequests: Source = async (scope) => {
  const query = scope.db
    .selectFrom('call_requests')
    .select(['id', 'requested_at as at', sql<null>`null`.as('author'), step(0).as('step'), 'reason', 'received_at'])
    .where('patient_id', '=', scope.patientId);
  const rows = await readEntries(scope, query);
  return rows.map((row) => ({
    ...row,
    type: 'call_request',
    text: row.reason,
    received_at: toInstant(row.received_at),
  }));
};

export const instructions: Source = async (scope) => {
  const query = scope.db
    .selectFrom('instructions')
    .selectAll()
    .select(['created_at as at', 'created_by as author', step(0).as('step')])
    .where('patient_id', '=', scope.patientId);
  const rows = await readEntries(scope, query);
  return rows.flatMap((row) =>
    row.by ? { ...row, type: 'instruction', instruction: presentInstruction(row, row.by) } : [],
  );
};
