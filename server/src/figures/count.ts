import type { Severity } from '@telehf/domain/alerts/schemas';
import type { FigureColumn, Figures, ProgrammeFigures } from '@telehf/domain/figures/schemas';
import type { Region } from '@telehf/domain/patients/regions';
import { MINUTE } from '@telehf/domain/time';

import type { Db } from '../db/store';
import { countVisits, loadAlerts, type RaisedAlert, type VisitCount } from './care';
import { admissionsOf, expectedDays, hospitalDays, loadParticipants, type Participant } from './patients';
import { includes, lengthOf, type Period } from './period';
import { countReadingDays } from './reading-days';

interface Counted {
  patients: (Participant & { readingDays: number })[];
  alerts: RaisedAlert[];
  visits: VisitCount[];
}

function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number | boolean): number {
  return items.reduce((sum, item) => sum + Number(valueOf(item)), 0);
}

/** The whole minutes within which that percentage of the alerts that were acted on had their first action. */
function minutesToAction(alerts: readonly RaisedAlert[], severity: Severity, percent: number): number | null {
  const waits = alerts
    .flatMap((alert) =>
      alert.severity === severity && alert.first_action_at ? alert.first_action_at - alert.created_at : [],
    )
    .sort((a, b) => a - b);
  const wait = waits[Math.ceil((waits.length * percent) / 100) - 1];
  return wait === undefined ? null : Math.ceil(wait / MINUTE);
}

function figuresOf({ patients, alerts, visits }: Counted, period: Period): Figures {
  const days_with_reading = sumOf(patients, (patient) => patient.readingDays);
  const days_expected = sumOf(patients, (patient) => sumOf(expectedDays(patient, period), lengthOf));
  const admissions = patients.flatMap((patient) => admissionsOf(patient, period));
  const visitsThat = (matches: (visit: VisitCount) => boolean): number =>
    sumOf(visits.filter(matches), ({ count }) => count);
  return {
    patients: patients.length,
    patients_enrolled: sumOf(patients, ({ takesPart }) => includes(period, takesPart.first)),
    patients_ended: sumOf(patients, ({ takesPart }) => includes(period, takesPart.last)),
    reading_percent: days_expected > 0 ? Math.round((days_with_reading * 1000) / days_expected) / 10 : null,
    days_with_reading,
    days_expected,
    alerts: alerts.length,
    alerts_high: sumOf(alerts, ({ severity }) => severity === 'high'),
    alerts_low: sumOf(alerts, ({ severity }) => severity === 'low'),
    alerts_open: sumOf(alerts, ({ status }) => status === 'open'),
    high_median_minutes: minutesToAction(alerts, 'high', 50),
    high_p90_minutes: minutesToAction(alerts, 'high', 90),
    low_median_minutes: minutesToAction(alerts, 'low', 50),
    visits_video: visitsThat(({ status, by_phone }) => status === 'completed' && !by_phone),
    visits_phone: visitsThat(({ status, by_phone }) => status === 'completed' && by_phone === 1),
    visits_no_show: visitsThat(({ status }) => status === 'no_show'),
    visits_aborted: visitsThat(({ status }) => status === 'aborted'),
    visits_cancelled: visitsThat(({ status }) => status === 'cancelled'),
    visits_open: visitsThat(({ status }) => status === 'scheduled' || status === 'live'),
    stays: admissions.length,
    stays_heart_failure: sumOf(admissions, (stay) => stay.isForHeartFailure),
    hospital_days: sumOf(patients, (patient) => hospitalDays(patient, period)),
    readmissions: sumOf(admissions, (stay) => stay.isReadmission),
  };
}

export async function countFigures(db: Db, period: Period): Promise<ProgrammeFigures> {
  const participants = await loadParticipants(db, period);
  const readingDays = await countReadingDays(db, participants, period);
  const patients = participants.map((patient) => ({ ...patient, readingDays: readingDays.get(patient.id) ?? 0 }));
  const [alerts, visits] = [await loadAlerts(db, period), await countVisits(db, period)];

  function columnOf(column: FigureColumn): Figures {
    const isIn = ({ region }: { region: Region }): boolean => column === 'all' || region === column;
    return figuresOf(
      { patients: patients.filter(isIn), alerts: alerts.filter(isIn), visits: visits.filter(isIn) },
      period,
    );
  }
  return { all: columnOf('all'), region_a: columnOf('region_a'), region_b: columnOf('region_b') };
}
