import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { test } from '../testing/fixture';
import { duesFor, responseTo } from '../testing/questionnaires';

async function patientWithDue(programme, daysAgo = 1) {
  const patient = await programme.addPatient({ daysAgo });
  return { patient, due: (await duesFor(patient)).items[0] };
}
const historyOf = async (user, patient, query = '') =>
  (await user.call('GET', `/patients/${patient.patientId}/questionnaires${query}`)).body;
const alertsOf = async ({ specialist }, patient) =>
  (await specialist.call('GET', `/alerts?patient_id=${patient.patientId}`)).body.items;

describe('what is due', () => {
  test('nothing on the day of the first sign-in, and the next 14 days come as instants', async ({ programme }) => {
    const { items, upcoming, questionnaires } = await duesFor(programme.patient);
    expect(items).toEqual([]);
    expect(upcoming).toMatchObject([
      { due_date: '2027-03-11', opens_at: '2027-03-10T23:00:00.000Z', closes_at: '2027-03-17T23:00:00.000Z' },
      { due_date: '2027-03-18' },
    ]);
    expect(questionnaires).toMatchObject([{ id: upcoming[0].questionnaire_id, title: 'Weekly symptom check' }]);
  });

  test('a week that holds a clock change still ends at midnight', async ({ programme }) => {
    await programme.clock.advance(15 * DAY);
    expect((await duesFor(programme.patient)).items).toMatchObject([
      { opens_at: '2027-03-24T23:00:00.000Z', closes_at: '2027-03-31T22:00:00.000Z' },
    ]);
  });

  test('the shipped check has all four types of question, in both languages', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    expect(new Set(due.questions.map(({ type }) => type)).size).toBe(4);
    const [german] = (await patient.call('GET', '/questionnaires/due?language=de')).body.items;
    expect(german.questions[0].options[0]).toEqual({ value: 'never', text: 'Gar nicht' });
  });
});

describe('a response', () => {
  test('is scored by the server, and is no longer due', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    const response = { ...responseTo(due, { pillows: 4, tiredness: 5 }), score: 0, title: 'ignored' };
    expect(await patient.call('POST', '/responses', response)).toEqual({
      status: 200,
      body: { score: 5, high_alert: false },
    });
    expect((await duesFor(patient)).items).toEqual([]);
    expect(await alertsOf(programme, patient)).toEqual([]);
    expect((await historyOf(programme.assistant, patient)).items).toMatchObject([
      { status: 'answered', response: { score: 5, late: false, answers: response.answers } },
    ]);
  });

  test('at the alert score raises one high alert, however often it is sent, and cannot be changed', async ({
    programme,
  }) => {
    const { patient, due } = await patientWithDue(programme);
    const response = responseTo(due, { woke_breathless: true, swelling: 'more' });
    const replies = await Promise.all([1, 2, 3].map(() => patient.call('POST', '/responses', response)));
    replies.push(await patient.call('POST', '/responses', { ...responseTo(due), id: response.id }));

    expect(replies.map(({ body }) => body)).toEqual(Array(4).fill({ score: 6, high_alert: true }));
    expect(await alertsOf(programme, patient)).toMatchObject([
      { kind: 'questionnaire', severity: 'high', revision: 1 },
    ]);
    const triggers = await programme.store.db
      .selectFrom('alert_triggers')
      .selectAll()
      .where('source_id', '=', response.id)
      .execute();
    expect(triggers).toMatchObject([{ value: 6, limit_value: 6 }]);
    expect((await historyOf(patient, patient)).items).toMatchObject([{ response: { answers: response.answers } }]);
  });

  test('from a second phone is stored too, and can alert', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    await patient.call('POST', '/responses', responseTo(due));
    await patient.call('POST', '/responses', responseTo(due, { breathlessness: 'rest' }));
    expect((await historyOf(patient, patient)).items).toHaveLength(2);
    expect(await alertsOf(programme, patient)).toHaveLength(1);
  });

  test('that arrives after its week is marked late, alerts, and keeps the time it was made', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    const { clock } = programme;
    const madeAt = clock.now();
    await clock.advance(8 * DAY);
    const byFastClock = { recorded_at: toInstant(madeAt + 5 * HOUR), sent_at: toInstant(clock.now() + 5 * HOUR) };
    const reply = await patient.call('POST', '/responses', {
      ...responseTo(due, { breathlessness: 'rest' }),
      ...byFastClock,
    });

    expect(reply.body.high_alert).toBe(true);
    expect((await historyOf(patient, patient)).items).toMatchObject([
      { status: 'open', due_date: '2027-03-17' },
      { status: 'answered', due_date: '2027-03-10', response: { late: true, submitted_at: toInstant(madeAt) } },
    ]);
  });

  test('with an impossible time counts as made now', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    for (const recorded_at of ['0001-01-01T00:00:00Z', '9998-01-01T00:00:00Z']) {
      await patient.call('POST', '/responses', { ...responseTo(due), recorded_at });
    }
    const times = (await historyOf(patient, patient)).items.map(({ response }) => response.submitted_at);
    expect(times).toEqual(Array(2).fill(toInstant(programme.clock.now())));
  });

  test('is refused with the field at fault', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme);
    const other = await patientWithDue(programme);
    const taken = responseTo(other.due);
    await other.patient.call('POST', '/responses', taken);

    for (const [field, response] of [
      ['answers.pillows', responseTo(due, { pillows: undefined })],
      ['answers.pillows', responseTo(due, { pillows: 11 })],
      ['answers.tiredness', responseTo(due, { tiredness: 2.5 })],
      ['answers.swelling', responseTo(due, { swelling: 'constructor' })],
      ['answers.woke_breathless', responseTo(due, { woke_breathless: 'yes' })],
      ['answers', responseTo(due, { unasked: '\0' })],
      ['questionnaire_id', responseTo({ ...due, version: 2 })],
      ['questionnaire_id', responseTo({ ...due, questionnaire_id: randomUUID() })],
      ['version', responseTo({ ...due, version: 2 ** 40 })],
      ['due_date', responseTo({ ...due, due_date: '9999-12-31' })],
      ['due_date', responseTo({ ...due, due_date: '2020-01-01' })],
      ['id', taken],
    ]) {
      expect(await patient.call('POST', '/responses', response)).toMatchObject({ status: 422, body: { field } });
    }
    expect((await duesFor(patient)).items).toHaveLength(1);
  });
});

describe('the history', () => {
  test('lists missed ones among the answered, the same on pages of any size', async ({ programme }) => {
    const { patient, due } = await patientWithDue(programme, 29);
    for (const due_date of ['2027-03-03', '2027-03-03', '2027-02-17']) {
      await patient.call('POST', '/responses', responseTo({ ...due, due_date }));
    }
    const { items: all } = await historyOf(programme.specialist, patient);
    expect(all.map(({ due_date, status }) => `${due_date} ${status}`)).toEqual([
      '2027-03-10 open',
      '2027-03-03 answered',
      '2027-03-03 answered',
      '2027-02-24 missed',
      '2027-02-17 answered',
      '2027-02-10 missed',
    ]);

    for (const limit of [1, 2, 3]) {
      const paged = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await historyOf(programme.specialist, patient, `?limit=${limit}&cursor=${cursor}`);
        paged.push(...page.items);
        cursor = page.next;
      }
      expect(paged).toEqual(all);
    }
  });

  test('counts nothing as missed after participation has ended', async ({ programme }) => {
    const { patient } = await patientWithDue(programme, 10);
    await programme.admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
    await programme.clock.advance(30 * DAY);
    const { items } = await historyOf(await programme.specialist.renew(), patient);
    expect(items).toMatchObject([{ due_date: '2027-03-01', status: 'missed' }]);
  });

  test('is closed to another patient and another assistant', async ({ programme }) => {
    const { patient } = await patientWithDue(programme);
    for (const stranger of [programme.patient, await programme.addStaff('assistant')]) {
      expect((await historyOf(stranger, patient)).error).toBe('not_found');
    }
  });
});
