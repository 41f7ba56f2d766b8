import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startSession } from '../accounts/sessions';
import { createServer } from '../server';
import { createTestDatabase } from '../testing/database';
import { startProgramme } from '../testing/programme';

const RUNS = Number(process.env.ALERT_LIFE_RUNS ?? 20);
const berlin = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin' });
const dayOf = (at) => Date.parse(berlin.format(at)) / DAY;
const dateOf = (day) => (day === undefined ? null : new Date(day * DAY).toISOString().slice(0, 10));
const between = (min, max) => fc.integer({ min, max });
const event = (weight, type, fields) => ({ weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) });

const events = fc.array(
  fc.oneof(
    event(12, 'silence', { hours: between(1, 72) }),
    event(1, 'restart', { hours: between(0, 120) }),
    event(3, 'reading', {
      hoursAgo: fc.constantFrom(0, 0, 0, 5, 30, 80, 120),
      isDeleted: fc.constantFrom(false, false, true),
    }),
    event(6, 'step', {
      action: fc.constantFrom('acknowledge', 'escalate', 'close'),
      pauseDays: fc.constantFrom(undefined, undefined, undefined, 0, 4, 60),
      isOldest: fc.boolean(),
    }),
    event(1, 'completeTask'),
    event(1, 'enterStay', { from: between(-4, 3), days: fc.constantFrom(0, 2, 6, 60) }),
    event(1, 'changeStay', { days: between(0, 6) }),
    event(2, 'discharge', { daysAgo: between(0, 4) }),
    event(1, 'removeStay'),
  ),
  { minLength: 1, maxLength: 100, size: 'max' },
);

/** Acts through the API, and writes down in `truth` what the patient and the staff did. It reads back only ids and revisions. */
function lifeOf(programme, truth) {
  const { clock, patient, specialist, assistant } = programme;
  const staysUrl = `/patients/${patient.patientId}/hospital-stays`;
  const today = () => dayOf(clock.now());
  let server = programme;

  /** Undefined if it is refused. */
  async function call(user, method, url, payload) {
    const token = await server.store.write((tx) => startSession(tx, user.id, clock.now()));
    const answer = await server.app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
    expect([200, 409, 422], answer.body).toContain(answer.statusCode);
    return answer.statusCode === 200 ? answer.json() : undefined;
  }

  const alerts = async () => (await call(specialist, 'GET', `/alerts?patient_id=${patient.patientId}`)).items;
  const storedStays = async () => (await call(assistant, 'GET', staysUrl)).items;
  const toBody = ({ from, until, discharged }) => ({
    admitted_on: dateOf(from),
    expected_until: dateOf(until),
    discharged_on: dateOf(discharged),
  });

  async function changeLastStay(changes) {
    const stay = truth.stays.at(-1);
    if (!stay) return;
    const { revision } = (await storedStays()).find(({ id }) => id === stay.id);
    const body = { ...toBody({ ...stay, ...changes }), revision };
    if (await call(assistant, 'PUT', `/hospital-stays/${stay.id}`, body)) Object.assign(stay, changes);
  }

  async function notePause(until) {
    const { id } = (await storedStays()).find(({ status }) => status === 'in_hospital');
    const known = truth.stays.find((stay) => stay.id === id);
    const admission = { from: today(), reportedAt: clock.now() };
    if (known) Object.assign(known, { until }, known.from > today() && admission);
    else truth.stays.push({ id, until, ...admission });
  }

  return {
    alerts,
    close: () => server.app.close(),
    silence: ({ hours }) => clock.advance(hours * HOUR),
    async restart({ hours }) {
      await server.app.close();
      await clock.advance(hours * HOUR);
      server = await createServer(programme.config, { clock });
    },
    async reading({ hoursAgo, isDeleted }) {
      const item = programme.reading({ hours_ago: hoursAgo });
      const at = Date.parse(item.measured_at);
      await call(patient, 'POST', '/vitals/batch', { items: [item] });
      for (const stay of truth.stays) {
        const isAfterAdmission =
          dayOf(at) > stay.from || (dayOf(stay.reportedAt) === stay.from && at >= stay.reportedAt);
        if (isAfterAdmission) stay.seenAtHome ??= dayOf(at);
      }
      if (!isDeleted || !(await call(patient, 'DELETE', `/vitals/${item.id}`))) truth.heardOn.push(dayOf(at));
    },
    async step({ action, pauseDays, isOldest }) {
      const alert = (await alerts()).filter(({ status }) => status !== 'closed').at(isOldest ? -1 : 0);
      const until = pauseDays === undefined ? undefined : today() + pauseDays;
      const body = { comment: 'Phoned', revision: alert?.revision, paused_until: dateOf(until) };
      if (!alert || !(await call(specialist, 'POST', `/alerts/${alert.id}/${action}`, body))) return;
      truth.handledOn = today();
      if (until !== undefined) await notePause(until);
    },
    async completeTask() {
      const [task] = (await call(assistant, 'GET', '/tasks')).items;
      if (task && (await call(assistant, 'POST', `/tasks/${task.id}/complete`, { comment: 'Done' })))
        truth.handledOn = today();
    },
    async enterStay({ from, days }) {
      const stay = { from: today() + from, until: today() + from + days, reportedAt: clock.now() };
      const entered = await call(assistant, 'POST', staysUrl, toBody(stay));
      if (entered) truth.stays.push({ ...stay, id: entered.id });
    },
    changeStay: ({ days }) => changeLastStay({ until: today() + days }),
    discharge: ({ daysAgo }) => changeLastStay({ discharged: today() - daysAgo }),
    async removeStay() {
      const stay = truth.stays.pop();
      if (stay) await call(specialist, 'DELETE', `/hospital-stays/${stay.id}`);
    },
  };
}

function isSilentAtHome({ heardOn, stays }, today) {
  const isInHospital = (day) =>
    stays.some(
      ({ from, until, discharged, seenAtHome = Infinity }) =>
        from <= day && day <= (discharged ?? Math.min(until, seenAtHome)),
    );
  return Math.max(...heardOn) < today - 3 && ![1, 2, 3].some((daysAgo) => isInHospital(today - daysAgo));
}

test(
  'a patient at home and silent for three days has an alert, or had one handled in the last three',
  { timeout: RUNS * 10_000 },
  async () => {
    let silentMoments = 0;
    const property = fc.asyncProperty(events, async (happenings) => {
      const folder = mkdtempSync(join(tmpdir(), 'telehf-alert-life-'));
      const database = await createTestDatabase();
      const programme = await startProgramme({ settings: { ...database.settings, DATA_DIR: folder } });
      const { clock } = programme;
      // The day of enrolment counts like a day with a reading.
      const truth = { heardOn: [dayOf(clock.now())], stays: [], handledOn: -Infinity };
      const life = lifeOf(programme, truth);
      let raised = 0;
      try {
        for (const happening of happenings) {
          await life[happening.type](happening);
          const wasSilent = isSilentAtHome(truth, dayOf(clock.now()));
          await clock.advance(5 * MINUTE);

          const today = dayOf(clock.now());
          const isSilent = isSilentAtHome(truth, today);
          const alerts = await life.alerts();
          const isWaiting = alerts.some(({ status }) => status === 'open' || status === 'escalated');
          expect(isSilent && !isWaiting && truth.handledOn < today - 3, 'A silent patient is overlooked').toBe(false);
          expect(alerts.length > raised && !wasSilent && !isSilent, 'An alert has no cause').toBe(false);
          raised = alerts.length;
          if (isSilent) silentMoments++;
        }
      } finally {
        await life.close();
        await database.drop();
        rmSync(folder, { recursive: true });
      }
    });
    await fc.assert(property, { numRuns: RUNS, unbiased: true });
    expect(silentMoments).toBeGreaterThan(5 * RUNS);
  },
);
