import { firstUnseen, hasSeen, parseSnapshot, type Progress, SNAPSHOT } from '../changes/progress';
import { sharedQuery } from '../db/shared-query';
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
  const changesFrom = sharedQuery<{ patientId: string; first: number }, Change & { snapshot: string }>(
    { patientId: 'text', first: 'bigint' },
    (builder, asked) =>
      builder
        .selectFrom(asked)
        .innerJoin('record_changes', 'patient_id', 'asked.patientId')
        .select(['caller', 'position', 'record_table', 'record_id', SNAPSHOT[dialect].as('snapshot')])
        .whereRef('position', '>=', 'asked.first'),
  );

  return async (patientId, seen) => {
    const rows = await changesFrom(db, [{ patientId, first: firstUnseen(seen) }]);
    if (rows.length > MAX_CHANGES) return undefined;
    const changes = rows.filter(({ position }) => !hasSeen(seen, position));
    return { changes, seen: changes[0] ? parseSnapshot(changes[0].snapshot) : seen };
  };
}
