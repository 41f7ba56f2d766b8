import { clinicalFact, type ClinicalSummary, type ClinicalSummaryBody } from '@telehf/domain/clinical-summary/schemas';
import type { Person } from '@telehf/domain/patients/people';
import { toInstant } from '@telehf/domain/time';
import { toKilograms, toTenths } from '@telehf/domain/vitals/weight';
import { v7 as timeOrderedId } from 'uuid';

import { loadPeople } from '../accounts/people';
import type { Db, Tx } from '../db/store';
import type { ClinicalSummaryRow } from '../db/tables/follow-up';
import { conflict } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';

export function presentSummary(row: ClinicalSummaryRow, author: Person): ClinicalSummary {
  const target_weight_kg = row.target_weight_tenths && toKilograms(row.target_weight_tenths);
  return { ...row, target_weight_kg, changed_by: author, changed_at: toInstant(row.created_at) };
}

export async function currentSummary(db: Db, patientId: string): Promise<ClinicalSummary | null> {
  const row = await db
    .selectFrom('clinical_summaries')
    .selectAll()
    .where('patient_id', '=', patientId)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? presentSummary(row, (await loadPeople(db, [row.created_by]))(row.created_by)) : null;
}

/** What is already so is answered as done, whatever its revision: its first reply may have been lost. */
export async function saveSummary(
  tx: Tx,
  patient: LockedPatient,
  { revision, target_weight_kg, ...facts }: ClinicalSummaryBody,
  stamp: { created_by: string; created_at: number },
): Promise<void> {
  const before = await currentSummary(tx.db, patient.id);
  const target_weight_tenths = target_weight_kg && toTenths(target_weight_kg);
  const after = { ...facts, target_weight_kg: target_weight_tenths && toKilograms(target_weight_tenths) };
  const changed = clinicalFact.options.filter((fact) => (before?.[fact] || null) !== (after[fact] || null));
  if (changed.length === 0) return;
  if (revision !== (before?.revision ?? 0))
    throw conflict('summary_changed', 'The summary has changed since it was loaded');

  await tx.db
    .insertInto('clinical_summaries')
    .values({
      ...facts,
      ...stamp,
      id: timeOrderedId(),
      patient_id: patient.id,
      revision: revision + 1,
      changed: JSON.stringify(changed),
      target_weight_tenths,
    })
    .execute();
  announceChange(tx, patient);
}
