import { HELD_WORK_CODES, type HeldItems } from '@telehf/domain/administration/schemas';

import type { Db } from '../db/store';
import { isUnfinished } from '../visits/conditions';

type CountByPatient = { code: string; count: number }[];

const NAMES: Record<HeldItems['kind'], string> = {
  patients: 'Patients',
  visits: 'Visits without their note',
  tasks: 'Open tasks',
};

function summarise(kind: HeldItems['kind'], rows: CountByPatient): HeldItems {
  return {
    kind,
    count: rows.reduce((sum, row) => sum + row.count, 0),
    patient_codes: rows.slice(0, HELD_WORK_CODES).map((row) => row.code),
    has_more_patients: rows.length > HELD_WORK_CODES,
  };
}

/** The work that nobody would hold without this member of staff. An ended patient's tasks and notes count too, and so does cover. */
export async function workHeldBy(db: Db, profileId: string, now: number): Promise<HeldItems[]> {
  const byPatient = db
    .selectFrom('patients')
    .select(({ fn }) => ['patients.code', fn.countAll<number>().as('count')])
    .groupBy('patients.code')
    .orderBy('patients.code');
  const assigned = byPatient.where('patients.assistant_id', '=', profileId);

  const covered = db
    .selectFrom('covers')
    .select('absent_id')
    .where('stand_in_id', '=', profileId)
    .where('ends_at', '>', now);
  const patients = await byPatient
    .where((patient) => patient('patients.assistant_id', '=', profileId).or('patients.assistant_id', 'in', covered))
    .where('patients.status', '!=', 'ended')
    .execute();
  const hosted = db.selectFrom('televisits').select('id').where('assistant_id', '=', profileId);
  const unfinished = hosted.where(isUnfinished);
  // A no-show needs no note, but one that was begun is readable only to its author.
  const drafted = hosted.where('draft', 'is not', null);
  // Before the tasks, since a note that is saved meanwhile can leave one.
  const visits = await byPatient
    .innerJoin('televisits', 'televisits.patient_id', 'patients.id')
    .where('televisits.id', 'in', unfinished.unionAll(drafted))
    .where((visit) => visit.or([isUnfinished, visit('televisits.status', '=', 'no_show')]))
    .execute();
  const tasks = await assigned
    .innerJoin('tasks', 'tasks.patient_id', 'patients.id')
    .where('tasks.closed_at', 'is', null)
    .execute();
  const held = [summarise('patients', patients), summarise('visits', visits), summarise('tasks', tasks)];
  return held.filter(({ count }) => count > 0);
}

export function describeWork(held: HeldItems[]): string {
  return held
    .map(({ kind, count, patient_codes, has_more_patients }) => {
      return `${NAMES[kind]}: ${count} (${patient_codes.join(', ')}${has_more_patients ? ', …' : ''}).`;
    })
    .join(' ');
}
