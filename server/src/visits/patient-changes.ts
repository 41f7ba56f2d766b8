import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';

/** Called with the patient locked, when their participation ends. */
export async function cancelScheduledVisits(_tx: Tx, _patient: PatientRow, _now: number): Promise<void> {}

/** Called with the patient locked, as they were before the reassignment. */
export async function moveVisits(_tx: Tx, _patient: PatientRow, _newAssistantId: string, _now: number): Promise<void> {}
