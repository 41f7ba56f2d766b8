import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';

/** Called with the patient locked, whenever readings have been stored. */
export async function closeMissingData(
  _tx: Tx,
  _patient: PatientRow,
  _reading: { measuredAt: number; now: number; timeZone: string },
): Promise<void> {}
