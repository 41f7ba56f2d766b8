import { toInstant } from '@telehf/domain/time';
import type { CallTest, CallTestBody } from '@telehf/domain/visits/call-test';

import { flag } from '../db/columns';
import type { Db, Tx } from '../db/store';
import { announceChange, type LockedPatient } from '../patients/access';

/** Only the latest is kept. */
export async function saveCallTest(tx: Tx, patient: LockedPatient, test: CallTestBody, now: number): Promise<void> {
  const result = {
    tested_at: now,
    microphone: flag(test.microphone),
    speaker: flag(test.speaker),
    camera: flag(test.camera),
    relay: test.relay,
  };
  await tx.db
    .insertInto('call_tests')
    .values({ patient_id: patient.id, ...result })
    .onConflict((existing) => existing.column('patient_id').doUpdateSet(result))
    .execute();
  announceChange(tx, patient);
}

export async function callTestsByPatient(db: Db, patientIds: string[]): Promise<Map<string, CallTest>> {
  if (patientIds.length === 0) return new Map();
  const rows = await db.selectFrom('call_tests').selectAll().where('patient_id', 'in', patientIds).execute();
  return new Map(
    rows.map((row) => [
      row.patient_id,
      {
        tested_at: toInstant(row.tested_at),
        microphone: row.microphone === 1,
        speaker: row.speaker === 1,
        camera: row.camera === 1,
        relay: row.relay,
      },
    ]),
  );
}
