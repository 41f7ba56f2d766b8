import type { HospitalStay, HospitalStayStatus } from '@telehf/domain/hospital-stays/schemas';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { date, id, type Page, type PageQuery } from '@telehf/domain/wire';
import type { SelectQueryBuilder } from 'kysely';

import { dateAt, type Moment } from '../calendar';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { HospitalStayRow } from '../db/tables/hospital-stays';
import { readPage } from '../http/paging';

type NamedRow = HospitalStayRow & { creator_name: string; changer_name: string | null };

/** Every stay but those removed as mistakes. */
export function keptStays(db: Db): SelectQueryBuilder<Tables, 'hospital_stays', HospitalStayRow> {
  return db.selectFrom('hospital_stays').selectAll('hospital_stays').where('removed_at', 'is', null);
}

function namedStays(db: Db): SelectQueryBuilder<Tables, 'hospital_stays', NamedRow> {
  return keptStays(db).select(({ selectFrom }) => {
    const nameOf = (column: 'hospital_stays.created_by' | 'hospital_stays.changed_by') =>
      selectFrom('profiles').select('display_name').whereRef('profiles.id', '=', column);
    return [
      nameOf('hospital_stays.created_by').$asScalar().$notNull().as('creator_name'),
      nameOf('hospital_stays.changed_by').as('changer_name'),
    ];
  });
}

function statusOf(stay: HospitalStayRow, today: string): HospitalStayStatus {
  if (stay.discharged_on || !stay.expected_until) return 'discharged';
  if (stay.home_reading_on) return 'recorded_at_home';
  if (stay.admitted_on > today) return 'planned';
  return stay.expected_until < today ? 'past_expected_end' : 'in_hospital';
}

export function wasForHeartFailure({ for_heart_failure }: HospitalStayRow): boolean | null {
  return for_heart_failure === null ? null : for_heart_failure === 1;
}

function presentStay(row: NamedRow, { now, timeZone }: Moment): HospitalStay {
  return {
    ...row,
    status: statusOf(row, dateAt(now, timeZone)),
    for_heart_failure: wasForHeartFailure(row),
    created_by: { id: row.created_by, display_name: row.creator_name },
    created_at: toInstant(row.created_at),
    changed_by: row.changed_by && row.changer_name ? { id: row.changed_by, display_name: row.changer_name } : null,
    changed_at: toOptionalInstant(row.changed_at),
  };
}

export async function describeStay(db: Db, stayId: string, moment: Moment): Promise<HospitalStay> {
  return presentStay(await namedStays(db).where('id', '=', stayId).executeTakeFirstOrThrow(), moment);
}

/** The latest admission first. The caller has checked who may see the patient. */
export async function listStays(
  db: Db,
  patientId: string,
  page: PageQuery,
  moment: Moment,
): Promise<Page<HospitalStay>> {
  const stays = namedStays(db).where('patient_id', '=', patientId);
  const { items, next } = await readPage(
    stays,
    page,
    [
      ['admitted_on', date],
      ['id', id],
    ],
    'desc',
  );
  return { items: items.map((row) => presentStay(row, moment)), next };
}

/** By patient, of the stays without a discharge date: the one that began last, or else the next planned. */
export async function currentStays(db: Db, patientIds: string[], moment: Moment): Promise<Map<string, HospitalStay>> {
  const rows = await namedStays(db)
    .where('patient_id', 'in', patientIds)
    .where('discharged_on', 'is', null)
    .orderBy('admitted_on')
    .orderBy('created_at')
    .execute();
  const current = new Map<string, HospitalStay>();
  for (const stay of rows.map((row) => presentStay(row, moment))) {
    if (stay.status !== 'planned' || !current.has(stay.patient_id)) current.set(stay.patient_id, stay);
  }
  return current;
}
