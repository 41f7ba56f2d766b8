import type { AlertSummary } from '@telehf/domain/alerts/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { Page } from '@telehf/domain/wire';

import type { Answer, Programme, TestPatient, TestUser } from './programme';

/** Shorthands for what tests of the alerts do again and again. */
export interface Monitoring {
  /** Stores one reading, and returns its id. */
  record(patient: TestPatient, values?: Parameters<Programme['reading']>[0]): Promise<string>;
  /** Newest first. */
  alertsOf(patient: TestPatient): Promise<AlertSummary[]>;
  /** Stores a reading that breaks a limit, and returns the patient's newest alert. */
  raise(patient: TestPatient, values: Parameters<Programme['reading']>[0]): Promise<AlertSummary>;
  act(alert: { id: string; revision: number }, action: string, body?: object): Promise<Answer<unknown>>;
  /** The codes on the first page. */
  listed(query?: Record<string, string>, user?: TestUser): Promise<string[]>;
  /** Moves time on, and signs the staff in again. */
  wait(duration: number): Promise<void>;
}

export function monitoring({ reading, clock, admin, specialist, assistant }: Programme): Monitoring {
  const helpers: Monitoring = {
    async record(patient, values) {
      const item = reading(values);
      await patient.call('POST', '/vitals/batch', { items: [item] });
      return item.id;
    },
    alertsOf: async ({ patientId }) =>
      (await specialist.call<Page<AlertSummary>>('GET', `/alerts?patient_id=${patientId}`)).body.items,
    async raise(patient, values) {
      await helpers.record(patient, values);
      const [newest] = await helpers.alertsOf(patient);
      if (!newest) throw new Error('The reading raised no alert');
      return newest;
    },
    act: ({ id, revision }, action, body) =>
      specialist.call('POST', `/alerts/${id}/${action}`, { comment: 'Phoned the patient', revision, ...body }),
    async listed(query, user = specialist) {
      const { body } = await user.call<Page<PatientSummary>>('GET', `/patients?${new URLSearchParams(query)}`);
      return body.items.map((patient) => patient.code);
    },
    async wait(duration) {
      await clock.advance(duration);
      for (const user of [admin, specialist, assistant]) await user.renew();
    },
  };
  return helpers;
}
