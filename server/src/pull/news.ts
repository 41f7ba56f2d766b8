import { firstUnseen, hasSeen, parseSnapshot, type Progress, SNAPSHOT } from '../changes/progress';
import { compiledOnce } from '../db/compiled-once';
import type { Store } from '../db/store';
import type { RecordChangeRow } from '../db/tables/changes';

/** Beyond this, sending everything costs no more. */
const MAX_CHANGES = 500;

type Change = Pick<RecordChangeRow, 'position' | 'record_table' | 'record_id'>;

export interface News {
  changes: Change[];
  seen: Progress;
}

/** One look into one index, which is all that a pull with nothing new costs. Undefined if there is too much. */
export function newsReader({ db, dialect }: Store): (patientId: string, seen: Progress) => Promise<News | undefined> {
  const changesFrom = compiledOnce<{ patientId: string; from: number }, Change & { snapshot: string }>(
    (builder, parameter) =>
      builder
        .selectFrom('record_changes')
        .select(['position', 'record_table', 'record_id', SNAPSHOT[dialect].as('snapshot')])
        .where('patient_id', '=', parameter('patientId'))
        .where('position', '>=', parameter('from'))
        .limit(MAX_CHANGES + 1),
  );

  return async (patientId, seen) => {
    const rows = await changesFrom(db, { patientId, from: firstUnseen(seen) });
    if (rows.length > MAX_CHANGES) return undefined;
    const changes = rows.filter(({ position }) => !hasSeen(seen, position));
    return { changes, seen: changes[0] ? parseSnapshot(changes[0].snapshot) : seen };
  };
}
