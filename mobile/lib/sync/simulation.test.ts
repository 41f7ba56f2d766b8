import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { isEditable } from '@telehf/domain/vitals/values';
import fc from 'fast-check';
import { expect } from 'vitest';

import { overlayChanges } from '@/lib/vitals/history';
import { DISK_FAULTS, NETWORK_FAULTS, SimulatedFault, SimulatedPhone } from '@/testing/simulated-phone';

import { endSessions } from '../../../server/src/accounts/sessions';
import { test } from '../../../server/src/testing/fixture';
import { isUnsent } from './item';
import { sendQueue } from './sender';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 300);
const SCHEDULES_PER_SERVER = 25;

const rarely = (faults, oneIn) =>
  fc.array(
    fc
      .option(fc.constantFrom(...faults), { freq: 2 })
      .chain((fault) => fc.nat(oneIn).map((roll) => (roll < 2 ? fault : null))),
    { maxLength: 60, size: 'max' },
  );
const values = fc.record({
  weight_kg: fc.integer({ min: 790, max: 825 }).map((tenths) => tenths / 10),
  systolic: fc.constantFrom(120, 120, 130, 140, 84, 88, 165, 185),
  diastolic: fc.constant(60),
  pulse: fc.constantFrom(70, 70, 80, 90, 45, 120),
  spo2: fc.constantFrom(null, 97, 95, 92, 88),
  wellbeing: fc.integer({ min: 1, max: 5 }),
});
const step = (kind, weight, fields = {}) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });
const schedule = fc.record({
  steps: fc.array(
    fc.oneof(
      step('record', 6, { values, earlierBy: fc.constantFrom(0, 0, 0, HOUR, 30 * HOUR) }),
      step('edit', 4, { values, pick: fc.nat() }),
      step('delete', 1, { pick: fc.nat() }),
      step('sync', 5),
      step('wait', 5, { duration: fc.constantFrom(MINUTE, HOUR, 7 * HOUR, 23 * HOUR, 3 * DAY) }),
      step('clock jump', 1, {
        error: fc.constantFrom(0, 5 * MINUTE, -3 * HOUR, 6 * HOUR, 2 * DAY, -2 * DAY, -400 * DAY),
      }),
      step('straggler', 2, { pick: fc.nat() }),
      step('session ends', 1),
      step('sign in', 1),
    ),
    { minLength: 15, maxLength: 45, size: 'max' },
  ),
  network: rarely([...NETWORK_FAULTS, 'killed after'], 1),
  disk: rarely(DISK_FAULTS, 9),
});

async function survive(work) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof SimulatedFault)) throw error;
  }
}

/** Plays a schedule, then lets everything settle. Returns what the patient was shown as saved. */
async function play(programme, patient, phone, { steps, network, disk }) {
  const { clock, store, app } = programme;
  const saved = new Map();
  let cached = [];
  const [networkFaults, diskFaults] = [[...network], [...disk, ...disk, ...disk]];
  phone.networkFault = () => networkFaults.shift() ?? undefined;
  phone.diskFault = () => diskFaults.shift() ?? undefined;

  async function change(op, record_id, payload, outcome) {
    const before = new Set(phone.disk.keys());
    let isShownAsSaved = false;
    await survive(() =>
      phone.queue.add({ table: 'vitals', op, record_id, payload }, phone.known).then(() => (isShownAsSaved = true)),
    );
    // A write can land and still be reported as failed. It is then sent like any other.
    if (isShownAsSaved || [...phone.disk.keys()].some((key) => !before.has(key)))
      saved.set(record_id, { ...saved.get(record_id), ...outcome });
  }

  async function changeable(pick) {
    const history = overlayChanges(cached, (await phone.queue.read()).items, phone.known.clockShift);
    const offered = history.filter(({ id, measuredAt }) => {
      const { trulyMeasuredAt, deleted } = saved.get(id);
      return (
        !deleted &&
        isEditable(measuredAt, phone.now() + phone.known.clockShift) &&
        isEditable(trulyMeasuredAt, clock.now())
      );
    });
    return offered[pick % offered.length]?.id;
  }

  async function sync() {
    await sendQueue(phone.queue, phone.send);
    const delivered = (await phone.queue.read()).items
      .filter((item) => item.state === 'delivered')
      .map((item) => item.id);
    const { data } = await phone.send({ url: `/patients/${patient.patientId}/vitals`, params: { limit: 500 } });
    if (!data) return;
    cached = data.items;
    await phone.queue.revise((item) => (delivered.includes(item.id) ? { state: 'cached' } : undefined));
  }

  const actions = {
    record: ({ values, earlierBy }) =>
      change(
        'insert',
        randomUUID(),
        { ...values, measured_at: toInstant(phone.now() - earlierBy) },
        { values, deleted: false, trulyMeasuredAt: clock.now() - earlierBy },
      ),
    edit: ({ values, pick }) => changeable(pick).then((id) => id && change('update', id, values, { values })),
    delete: ({ pick }) => changeable(pick).then((id) => id && change('delete', id, {}, { deleted: true })),
    sync,
    wait: ({ duration }) => clock.advance(duration),
    'clock jump': ({ error }) => (phone.clockError = error),
    straggler: ({ pick }) =>
      phone.stragglers.length > 0 && app.inject(phone.stragglers[pick % phone.stragglers.length]),
    'session ends': () => store.write((tx) => endSessions(tx, patient.id)),
    'sign in': () => patient.renew(),
  };

  phone.known = { lastContact: clock.now(), clockShift: 0 };
  for (const next of steps) {
    await survive(() => actions[next.kind](next));
    if (phone.isKilled) phone.launch();
    await clock.advance(1000);
  }

  networkFaults.length = diskFaults.length = 0;
  await patient.renew();
  await sync();
  for (const straggler of phone.stragglers)
    await app.inject({ ...straggler, headers: { ...straggler.headers, Authorization: `Bearer ${patient.token}` } });
  return saved;
}

/** Written apart from the product's rules, from the specification's words. */
function dueTriggers(entries) {
  return entries.flatMap(({ id, measured_at, weight_tenths, systolic, pulse, spo2 }) => {
    const earlier = entries.filter(
      (other) => other.id !== id && other.measured_at <= measured_at && other.measured_at >= measured_at - 72 * HOUR,
    );
    return [
      earlier.some((other) => weight_tenths - other.weight_tenths >= 20) && `${id} weight_gain ${weight_tenths / 10}`,
      systolic < 90 && `${id} bp_low ${systolic}`,
      systolic > 160 && `${id} bp_high ${systolic}`,
      (pulse < 50 || pulse > 110) && `${id} pulse ${pulse}`,
      spo2 !== null && spo2 < 90 && `${id} spo2 ${spo2}`,
    ].filter(Boolean);
  });
}

const seeds = Array.from({ length: Math.ceil(SCHEDULES / SCHEDULES_PER_SERVER) }, (_, index) => index + 1);

// In this one, the phone's clock goes wrong and is put right while an entry and its edit wait.
const CLOCK_SET_TWICE = 371;

test.for([...new Set([...seeds, CLOCK_SET_TWICE])])(
  'whatever goes wrong, no saved entry, edit or alert is lost (seed %i)',
  async (seed, { programme }) => {
    const property = fc.asyncProperty(schedule, async (plan) => {
      const patient = await programme.addPatient();
      const phone = new SimulatedPhone(programme, patient);
      const saved = await play(programme, patient, phone, plan);

      expect((await phone.queue.read()).items.filter(isUnsent)).toEqual([]);
      const { db } = programme.store;
      const rows = await db
        .selectFrom('vital_entries')
        .selectAll()
        .where('patient_id', '=', patient.patientId)
        .execute();
      expect(rows.map((row) => row.id).sort()).toEqual([...saved.keys()].sort());
      for (const row of rows) {
        const { values, deleted } = saved.get(row.id);
        expect({ ...row, weight_kg: row.weight_tenths / 10 }).toMatchObject({ ...values, deleted: Number(deleted) });
      }

      const triggers = await db
        .selectFrom('alert_triggers')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .select(['source_id', 'kind', 'value'])
        .where('patient_id', '=', patient.patientId)
        .where('status', '=', 'open')
        .execute();
      const raised = triggers.map(({ source_id, kind, value }) => `${source_id} ${kind} ${value}`);
      expect(raised).toEqual(expect.arrayContaining(dueTriggers(rows.filter((row) => !row.deleted))));
    });
    await fc.assert(property, { seed, numRuns: SCHEDULES_PER_SERVER });
  },
);
