import { clinicalFact } from '@telehf/domain/clinical-summary/schemas';
import { toInstant } from '@telehf/domain/time';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import { sql } from 'kysely';

import { loadPeople } from '../accounts/people';
import { summariseAlerts } from '../alerts/present';
import { addDays, startOfDate } from '../calendar';
import { presentSummary } from '../clinical-summary/summaries';
import { listStays } from '../hospital-stays/queries';
import { notePresenter } from '../notes/read';
import { parseSigns } from '../patients/worsening';
import { isOnRecord } from '../visits/conditions';
import { callRequests, instructions } from './contact-sources';
import { readEntries, type Source, step } from './source';

const AS_CREATED = ['created_at as at', 'created_by as author', step(0).as('step')] as const;

const notes: Source = async (scope) => {
  const { db, patientId } = scope;
  const query = db.selectFrom('notes').selectAll().select(AS_CREATED).where('patient_id', '=', patientId);
  const rows = await readEntries(scope, query);
  if (rows.length === 0) return [];
  const present = await notePresenter(db, rows);
  return rows.map((row) => ({ ...row, ...present(row), type: 'note' }));
};

const alerts: Source = async (scope) => {
  const query = scope.db
    .selectFrom('alerts')
    .selectAll()
    .select(['created_at as at', sql<null>`null`.as('author'), step(0).as('step')])
    .where('patient_id', '=', scope.patientId);
  const summaries = await summariseAlerts(scope.db, await readEntries(scope, query));
  return summaries.map((alert) => ({
    type: 'alert',
    id: alert.id,
    step: 0,
    at: alert.created_at,
    by: null,
    text: '',
    alert,
  }));
};

const alertSteps: Source = async (scope) => {
  const query = scope.db
    .selectFrom('alerts')
    .innerJoin('alert_steps as taken', 'alert_id', 'alerts.id')
    .select(['id', 'taken.revision as step', 'taken_at as at', 'taken_by as author'])
    .select(['kind', 'taken.status', 'taken.comment', 'assistant_id', 'recheck_on'])
    .where('patient_id', '=', scope.patientId);
  const rows = await readEntries(scope, query);
  const personOf = await loadPeople(
    scope.db,
    rows.map((row) => row.assistant_id),
  );
  return rows.map((row) => ({
    ...row,
    type: 'alert_step',
    text: row.comment ?? '',
    assistant: row.assistant_id ? personOf(row.assistant_id) : null,
  }));
};

const rechecks: Source = async (scope) => {
  const query = scope.db
    .selectFrom('rechecks')
    .innerJoin('alerts', 'alerts.id', 'alert_id')
    .select(['rechecks.id', 'closed_at as at', 'closed_by as author', step(0).as('step')])
    .select(['kind', 'outcome', 'next_on as recheck_on'])
    .where('rechecks.patient_id', '=', scope.patientId);
  return (await readEntries(scope, query)).map((row) => ({ ...row, type: 'recheck', text: row.outcome ?? '' }));
};

/** An alert's task is told by the alert's steps, and the making of a call's task by the request. */
const tasks: Source = async (scope) => {
  const own = scope.db
    .selectFrom('tasks')
    .selectAll()
    .where('patient_id', '=', scope.patientId)
    .where('kind', '!=', 'alert');
  const made = await readEntries(scope, own.select(AS_CREATED).where('kind', '!=', 'call_request'));
  const closed = await readEntries(scope, own.select(['closed_at as at', 'closed_by as author', step(1).as('step')]));
  return [
    ...made.map((row) => ({ ...row, type: 'task' as const })),
    ...closed.map((row) => ({ ...row, type: 'task_closed' as const, task_text: row.text, text: row.comment ?? '' })),
  ];
};

const visits: Source = async (scope) => {
  const query = scope.db
    .selectFrom('televisits')
    .select(['id', 'starts_at as at', 'assistant_id as author', step(0).as('step'), 'status', 'note', 'by_phone'])
    .where('patient_id', '=', scope.patientId)
    .where(isOnRecord)
    .where((visit) => visit('starts_at', '<=', scope.now).or('status', 'not in', ['scheduled', 'cancelled']));
  return (await readEntries(scope, query)).map((row) => ({
    ...row,
    type: 'visit',
    by_phone: row.by_phone === 1,
    text: row.note ?? '',
  }));
};

const visitAddenda: Source = async (scope) => {
  const query = scope.db
    .selectFrom('televisits')
    .innerJoin('visit_addenda as added', 'visit_id', 'televisits.id')
    .select(['added.id', 'added.created_at as at', 'added.created_by as author', step(0).as('step')])
    .select(['text', 'starts_at'])
    .where('patient_id', '=', scope.patientId);
  const rows = await readEntries(scope, query);
  return rows.map((row) => ({ ...row, type: 'visit_addendum', visit_at: toInstant(row.starts_at) }));
};

/** A stay that was entered afterwards stands at the end of its first day. A patient has few, so all are read. */
const hospitalStays: Source = async ({ db, patientId, ...moment }) => {
  const { items } = await listStays(db, patientId, { limit: MAX_PAGE_SIZE }, moment);
  return items.map((stay) => {
    const endOfFirstDay = startOfDate(addDays(stay.admitted_on, 1), moment.timeZone) - 1;
    const at = toInstant(Math.min(Date.parse(stay.created_at), endOfFirstDay));
    return { type: 'hospital_stay', id: stay.id, step: 0, at, by: stay.created_by, text: '', stay };
  });
};

const limits: Source = async (scope) => {
  const query = scope.db
    .selectFrom('threshold_changes')
    .selectAll()
    .select(['changed_at as at', 'changed_by as author', step(0).as('step')])
    .where('patient_id', '=', scope.patientId);
  return (await readEntries(scope, query)).map((row) => ({ ...row, type: 'limit', text: '' }));
};

const clinicalSummaries: Source = async (scope) => {
  const { db, patientId } = scope;
  const query = db.selectFrom('clinical_summaries').selectAll().select(AS_CREATED).where('patient_id', '=', patientId);
  return (await readEntries(scope, query)).flatMap((row) => {
    const changed = clinicalFact.array().parse(JSON.parse(row.changed));
    return row.by ? { ...row, type: 'clinical_summary', text: '', changed, summary: presentSummary(row, row.by) } : [];
  });
};

const worseningReviews: Source = async (scope) => {
  const { db, patientId } = scope;
  const query = db.selectFrom('worsening_reviews').selectAll().select(AS_CREATED).where('patient_id', '=', patientId);
  const rows = await readEntries(scope, query);
  return rows.map((row) => ({ ...row, type: 'worsening_seen', text: row.comment, signs: parseSigns(row.signs) }));
};

export const SOURCES: Source[] = [
  notes,
  alerts,
  alertSteps,
  rechecks,
  tasks,
  visits,
  visitAddenda,
  callRequests,
  instructions,
  hospitalStays,
  limits,
  clinicalSummaries,
  worseningReviews,
];

/** A period's charts also need what was done about its alerts since, and the limits' history to work back through. */
export const COURSE_SOURCES = { within: [notes, alerts, visits], upToNow: [alertSteps, limits, hospitalStays] };
