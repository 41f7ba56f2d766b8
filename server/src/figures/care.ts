import { setImmediate } from 'node:timers/promises';

import type { Region } from '@telehf/domain/patients/regions';

import type { Db } from '../db/store';
import type { AlertRow } from '../db/tables/alerts';
import type { VisitRow } from '../db/tables/visits';
import { isOnRecord } from '../visits/conditions';
import type { Period } from './period';

const DAYS_PER_QUERY = 14;

export interface RaisedAlert extends Pick<AlertRow, 'severity' | 'status' | 'created_at'> {
  region: Region;
  first_action_at: number | null;
}

export interface VisitCount extends Pick<VisitRow, 'status' | 'by_phone'> {
  region: Region;
  count: number;
}

/** Reads a long period a part at a time, and lets other requests in between. */
async function inParts<Row>(period: Period, read: (from: number, to: number) => Promise<Row[]>): Promise<Row[]> {
  const parts: Row[][] = [];
  for (let day = period.first; day <= period.last; day += DAYS_PER_QUERY) {
    parts.push(await read(period.startOf(day), period.startOf(Math.min(day + DAYS_PER_QUERY, period.last + 1))));
    await setImmediate();
  }
  return parts.flat();
}

export function loadAlerts(db: Db, period: Period): Promise<RaisedAlert[]> {
  return inParts(period, (from, to) =>
    db
      .selectFrom('alerts')
      .innerJoin('patients', 'patients.id', 'patient_id')
      .select(['region', 'severity', 'alerts.status', 'created_at'])
      .select(({ selectFrom }) =>
        selectFrom('alert_steps')
          .select(({ fn }) => fn.min('taken_at').as('at'))
          .whereRef('alert_id', '=', 'alerts.id')
          .where('taken_by', 'is not', null)
          .as('first_action_at'),
      )
      .where('created_at', '>=', from)
      .where('created_at', '<', to)
      .execute(),
  );
}

export function countVisits(db: Db, period: Period): Promise<VisitCount[]> {
  return inParts(period, (from, to) =>
    db
      .selectFrom('televisits')
      .innerJoin('patients', 'patients.id', 'patient_id')
      .select(({ fn }) => ['region', 'televisits.status', 'by_phone', fn.countAll<number>().as('count')])
      .where('starts_at', '>=', from)
      .where('starts_at', '<', to)
      .where(isOnRecord)
      .groupBy(['region', 'televisits.status', 'by_phone'])
      .execute(),
  );
}
