import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { inCall, joinOnSocket, scheduleVisit, visitStatus } from '../testing/visits';

const NOTE = { status: 'completed', note: 'Ankles swollen', follow_up: false };

async function say(socket, message) {
  socket.send(message);
  await socket.settle();
}

describe('a note', () => {
  test('has the time in which both sides were connected, and how that ended', async ({ programme }) => {
    const { id: visit_id, patient, assistant } = await inCall(programme);
    const { clock } = programme;
    const read = async () => (await programme.assistant.call('GET', `/televisits/${visit_id}`)).body;
    const media = (socket, connected) => say(socket, { type: 'visit.media', visit_id, connected });
    await media(patient, true);
    expect((await read()).connection).toEqual({ first_at: null, last_at: null, seconds: 0, was_cut_off: false });

    const first_at = toInstant(clock.now());
    await media(assistant, true);
    await clock.advance(2 * MINUTE);
    await media(assistant, false);
    expect((await read()).connection).toMatchObject({ seconds: 120, was_cut_off: true });
    await programme.assistant.call('PUT', `/televisits/${visit_id}/draft`, { ...NOTE, status: 'aborted' });

    await clock.advance(MINUTE);
    await media(assistant, true);
    await clock.advance(3 * MINUTE);
    await say(patient, { type: 'visit.leave', visit_id });
    await media(assistant, false);
    expect(await read()).toMatchObject({
      connection: { first_at, last_at: toInstant(clock.now()), seconds: 300, was_cut_off: false },
      draft: { status: null, note: NOTE.note },
    });
  });

  test('records a visit by telephone, whether or not anyone joined', async ({ programme }) => {
    const { assistant, clock } = programme;
    const [due, missed] = [(await scheduleVisit(programme, 0)).body, (await scheduleVisit(programme, 20)).body];
    const note = async ({ id }, changes) =>
      (await (await assistant.renew()).call('POST', `/televisits/${id}/note`, { ...NOTE, by_phone: true, ...changes }))
        .body;
    expect((await note(missed)).error).toBe('takes_no_note');
    expect((await note(due, { status: 'aborted' })).field).toBe('by_phone');
    expect(await note(due)).toMatchObject({ status: 'completed', by_phone: true });
    await clock.advance(HOUR);
    expect(await visitStatus(programme, missed.id)).toBe('no_show');
    expect(await note(missed)).toMatchObject({ status: 'completed', by_phone: true });
  });

  test('and its draft are refused if they would overwrite a newer draft', async ({ programme }) => {
    const { id, assistant } = await inCall(programme);
    const write = async (method, path, note, draft_revision) =>
      (await programme.assistant.call(method, `/televisits/${id}/${path}`, { ...NOTE, note, draft_revision })).body;
    expect((await write('PUT', 'draft', 'Desk', 0)).draft_revision).toBe(1);
    expect((await write('PUT', 'draft', 'Desk. Dose doubled', 1)).draft_revision).toBe(2);
    expect(await assistant.next('visit.draft')).toMatchObject({ visit_id: id });
    expect((await write('PUT', 'draft', 'Desk!', 1)).error).toBe('draft_changed');
    expect((await write('POST', 'note', 'Desk', 1)).error).toBe('draft_changed');
    expect((await write('POST', 'note', 'Desk. Dose doubled', 1)).note).toBe('Desk. Dose doubled');
  });

  test('takes addenda, each once, and none reaches the patient', async ({ programme }) => {
    const { id } = await inCall(programme);
    const addendum = { id: randomUUID(), text: 'The left ankle only' };
    const add = async (body) => (await programme.specialist.call('POST', `/televisits/${id}/addenda`, body)).body;
    expect((await add(addendum)).error).toBe('has_no_note');
    await programme.assistant.call('POST', `/televisits/${id}/note`, NOTE);
    await add(addendum);
    expect((await add({ ...addendum, text: 'Other' })).error).toBe('addendum_saved');
    expect(await add(addendum)).toMatchObject({ note: NOTE.note, addenda: [addendum] });
    expect(JSON.stringify(await programme.patient.call('GET', '/televisits'))).not.toContain('ankle');
  });

  test('can complete the task from which the call began, and so its alert', async ({ programme }) => {
    const { raise, act } = monitoring(programme);
    const { call } = programme.assistant;
    const alert = await raise(programme.patient, { spo2: 85 });
    await act(alert, 'escalate');
    const [task] = (await call('GET', '/tasks')).body.items;
    const { id } = await inCall(programme);
    await call('POST', `/televisits/${id}/note`, { ...NOTE, complete_task_id: task.id });
    expect((await call('GET', '/tasks')).body.items).toEqual([]);
    expect((await call('GET', `/alerts/${alert.id}`)).body.status).toBe('closed');
  });
});

describe('the host', () => {
  const reassign = async (programme) => {
    const successor = await programme.addStaff('assistant');
    const specialist = await programme.specialist.renew();
    await specialist.call('PUT', `/patients/${programme.patient.patientId}/assistant`, { assistant_id: successor.id });
    return successor;
  };

  test('can be a specialist, whose call nobody else joins or writes up', async ({ programme }) => {
    const { app, specialist, assistant, patient } = programme;
    const { id } = (await specialist.call('POST', '/televisits/now', { patient_id: patient.patientId })).body;
    const host = await joinOnSocket(app, specialist, id);
    await say(await joinOnSocket(app, patient, id), { type: 'signal', visit_id: id, data: 'hello' });
    expect(await host.next('signal')).toMatchObject({ data: 'hello' });
    expect((await scheduleVisit(programme)).body.error).toBe('visit_overlap');

    for (const other of [assistant, await programme.addStaff('specialist')]) {
      expect(await (await joinOnSocket(app, other, id)).next('error')).toMatchObject({ error: 'not_host' });
      expect((await other.call('POST', `/televisits/${id}/note`, NOTE)).body.error).toBe('not_host');
    }
    expect((await specialist.call('POST', `/televisits/${id}/note`, NOTE)).body.assistant_id).toBe(specialist.id);
  });

  test('leaves the programme, and the patient’s assistant gets what was planned', async ({ programme }) => {
    const leaver = await programme.addStaff('specialist');
    const { id, assistant_id } = (await scheduleVisit({ ...programme, assistant: leaver })).body;
    expect(assistant_id).toBe(leaver.id);
    await programme.admin.call('POST', `/admin/accounts/${leaver.id}/deactivate`, {});
    expect((await programme.assistant.call('GET', `/televisits/${id}`)).body.assistant_id).toBe(programme.assistant.id);
  });

  test('finishes a visit during which the patient is reassigned, and keeps old no-shows', async ({ programme }) => {
    const missed = (await scheduleVisit(programme)).body;
    await programme.clock.advance(HOUR);
    const { call, id: hostId } = await programme.assistant.renew();
    const { id, patient, assistant } = await inCall(programme);
    const later = (await scheduleVisit(programme, 60)).body;
    const successor = await reassign(programme);

    await say(assistant, { type: 'signal', visit_id: id, data: 'still here' });
    expect(await patient.next('signal')).toMatchObject({ data: 'still here' });
    expect((await call('GET', '/televisits')).body.items).toMatchObject([{ id, present: ['patient', 'assistant'] }]);
    expect((await call('POST', `/televisits/${id}/note`, NOTE)).body.status).toBe('completed');
    expect((await call('GET', `/televisits/${id}`)).status).toBe(404);
    expect((await successor.call('GET', '/televisits')).body.items).toMatchObject([
      { id: missed.id, assistant_id: hostId },
      { id, assistant_id: hostId },
      { id: later.id, assistant_id: successor.id },
    ]);
  });

  test('who never writes the note is relieved by a specialist once it is overdue', async ({ programme }) => {
    const { id } = (await scheduleVisit(programme, 0)).body;
    await say(await joinOnSocket(programme.app, programme.assistant, id), { type: 'visit.leave', visit_id: id });
    const note = async () =>
      (await (await programme.specialist.renew()).call('POST', `/televisits/${id}/note`, NOTE)).body;
    expect((await note()).error).toBe('not_host');
    await programme.clock.advance(HOUR);
    expect(await note()).toMatchObject({ assistant_id: programme.assistant.id, noted_by_name: 'Test specialist' });
  });
});
