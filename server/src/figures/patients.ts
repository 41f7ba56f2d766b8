import { READMISSION_DAYS } from '@telehf/domain/figures/schemas';
import { lastDayInHospital } from '@telehf/domain/hospital-stays/last-day';
import type { Region } from '@telehf/domain/patients/regions';

import { dateOfDayNumber, dayNumberAt } from '../calendar';
import type { Db } from '../db/store';
import { staysDuring } from '../hospital-stays/pause';
import { dayNumberOf, type Days, includes, lengthOf, overlapOf, type Period, without } from './period';

interface Stay extends Days {
  isForHeartFailure: boolean;
}

export interface Participant {
  id: string;
  region: Region;
  /** From the day of enrolment to the day of leaving. */
  takesPart: Days;
  /** From the stay that led to the enrolment. */
  dischargedOn: number;
  /** Those of the period and of the weeks before it, in order. */
  stays: Stay[];
}

export async function loadParticipants(db: Db, period: Period): Promise<Participant[]> {
  const { first, last, today, timeZone } = period;
  const staysOf = new Map<string, Stay[]>();
  const stays = staysDuring(db, dateOfDayNumber(first - READMISSION_DAYS), dateOfDayNumber(last));
  for (const row of await stays.orderBy('admitted_on').execute()) {
    const stay = {
      first: dayNumberOf(row.admitted_on),
      last: dayNumberOf(lastDayInHospital(row, dateOfDayNumber(today))),
      isForHeartFailure: row.for_heart_failure === 1,
    };
    staysOf.set(row.patient_id, [...(staysOf.get(row.patient_id) ?? []), stay]);
  }

  const patients = await db
    .selectFrom('patients')
    .select(['id', 'region', 'enrolled_at', 'ended_at', 'discharge_date'])
    .where('enrolled_at', '<', period.startOf(last + 1))
    .where((patient) => patient('ended_at', 'is', null).or('ended_at', '>=', period.startOf(first)))
    .execute();
  return patients
    .map(({ id, region, enrolled_at, ended_at, discharge_date }) => ({
      id,
      region,
      takesPart: {
        first: dayNumberAt(enrolled_at, timeZone),
        last: ended_at ? dayNumberAt(ended_at, timeZone) : Infinity,
      },
      dischargedOn: dayNumberOf(discharge_date),
      stays: staysOf.get(id) ?? [],
    }))
    .filter(({ takesPart }) => lengthOf(overlapOf(takesPart, period)) > 0);
}

/** The whole days that a patient spent in the programme and at home. */
export function expectedDays({ takesPart, dischargedOn, stays }: Participant, period: Period): Days[] {
  const first = Math.max(takesPart.first, dischargedOn) + 1;
  return without(overlapOf(period, { first, last: Math.min(takesPart.last, period.today) - 1 }), stays);
}

/** A transfer has a day in two stays, which counts once. */
export function hospitalDays({ stays }: Participant, period: Period): number {
  return without(period, stays).reduce((days, atHome) => days - lengthOf(atHome), lengthOf(period));
}

export function admissionsOf(patient: Participant, period: Period): (Stay & { isReadmission: boolean })[] {
  return patient.stays
    .map((stay, index) => {
      const discharges = [patient.dischargedOn, ...patient.stays.slice(0, index).map(({ last }) => last)];
      const daysAtHome = stay.first - Math.max(...discharges.filter((day) => day <= stay.first));
      return { ...stay, isReadmission: daysAtHome >= 1 && daysAtHome <= READMISSION_DAYS };
    })
    .filter((stay) => includes(period, stay.first));
}
