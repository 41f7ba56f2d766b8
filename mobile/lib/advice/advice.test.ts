import { HOUR, toInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { queueItem } from '@/lib/sync/item';

import { deriveAdvice, settleAdvice } from './advice';
import { findHighValues } from './high-values';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const USUAL = { weight_kg: 80, systolic: 120, diastolic: 75, pulse: 70, spo2: 97, wellbeing: 4 };
const RELEASED_ITEM =
  '{"format":1,"id":"a","sequence":7,"table":"vitals","op":"insert","record_id":"today","payload":{"weight_kg":84.4,"systolic":120,"diastolic":75,"pulse":70,"spo2":97,"wellbeing":4,"measured_at":"2027-03-10T09:00:00.000Z"},"acted_at":"2027-03-10T09:00:00.000Z","last_contact":null,"clock_shift":0,"state":"pending","attempts":0,"last_error":null,"retry_at":null,"advice":"unconfirmed"}';

/** A phone whose patient weighed 80.0 kg 20 hours ago. */
function phone() {
  const known = { queue: [], history: [], isHistoryWhole: true, limits: DEFAULT_THRESHOLDS };
  /** Changes the history alone, as another phone does. Null deletes. */
  function elsewhere(id, values, hoursAgo = 0) {
    const before = known.history.find((entry) => entry.id === id);
    const entry = { id, measuredAt: NOW - hoursAgo * HOUR, delivery: 'sent', ...USUAL, ...before, ...values };
    known.history = [...known.history.filter((other) => other !== before), ...(values ? [entry] : [])];
    return entry;
  }
  function save(id, values, hoursAgo) {
    const before = known.history;
    const entry = elsewhere(id, values, hoursAgo);
    const high_values = values ? findHighValues(entry, before, known.limits) : [];
    const item = {
      ...JSON.parse(RELEASED_ITEM),
      id: String(known.queue.length),
      op: !values ? 'delete' : before.some((other) => other.id === id) ? 'update' : 'insert',
      record_id: id,
      payload: values ? { ...entry, measured_at: toInstant(entry.measuredAt) } : {},
      advice: high_values.length > 0 ? 'unconfirmed' : null,
      high_values,
    };
    known.queue.push(item);
    return item;
  }
  elsewhere('yesterday', {}, 20);
  return {
    known,
    elsewhere,
    save,
    settle: () => known.queue.forEach((item) => Object.assign(item, settleAdvice(item, known))),
    told() {
      const advice = deriveAdvice(known);
      const name = ({ kind, entry, field }) => (entry ? `${entry.id} ${entry[field]}` : kind);
      return advice && [advice.status, ...advice.subjects.map(name)];
    },
  };
}

const confirm = (item) => Object.assign(item, { state: 'cached', advice: 'confirmed' });

test.for([
  ['the value is corrected', 'today', { weight_kg: 80.4 }],
  ['the entry is deleted', 'today', null],
  ['the baseline is corrected', 'yesterday', { weight_kg: 84 }],
  ['the baseline is deleted', 'yesterday', null],
])(
  'advice ends when %s, here or on another phone, and the server’s answer does not bring it back',
  ([, id, values]) => {
    for (const where of ['save', 'elsewhere']) {
      const patient = phone();
      const item = patient.save('today', { weight_kg: 84.4 });
      expect(patient.told()).toEqual(['unconfirmed', 'today 84.4']);
      patient[where](id, values);
      expect(patient.told()).toBeUndefined();
      confirm(item);
      expect(patient.told()).toBeUndefined();
    }
  },
);

test('a correction that is still out of range is advised on, and has not reached the care team at once', () => {
  const { save, elsewhere, told, known } = phone();
  confirm(save('today', { weight_kg: 84.4 }));
  const correction = save('today', { weight_kg: 83.4 });
  expect(told()).toEqual(['unconfirmed', 'today 83.4']);
  confirm(correction);
  elsewhere('today', { weight_kg: 82.4 });
  expect(told()).toEqual(['confirmed', 'today 82.4']);
  expect(deriveAdvice(known).items).toEqual(known.queue);
});

test('correcting one value leaves the advice on the others', () => {
  const { save, told } = phone();
  confirm(save('today', { weight_kg: 84.4, systolic: 80, spo2: 85 }));
  save('today', { weight_kg: 80.4, pulse: 72 });
  expect(told()).toEqual(['confirmed', 'today 80', 'today 85']);
});

test('a weight entered late is advised on as the gain that it shows', () => {
  const { save, told } = phone();
  save('earlier', { weight_kg: 77.5 }, 40);
  expect(told()).toEqual(['unconfirmed', 'yesterday 80']);
});

test('a change of limits neither ends advice nor brings it back', () => {
  const { save, told, settle, known } = phone();
  confirm(save('today', { weight_kg: 84.4 }));
  known.limits = { ...DEFAULT_THRESHOLDS, weight_gain_3d_kg: 5 };
  settle();
  expect(told()).toEqual(['confirmed', 'today 84.4']);
  save('today', { weight_kg: 81.4 });
  settle();
  known.limits = { ...DEFAULT_THRESHOLDS, weight_gain_3d_kg: 1 };
  expect(told()).toBeUndefined();
});

test('what only the server found is named once its reason arrives, and ends with that reason', () => {
  const { save, elsewhere, told, settle } = phone();
  confirm(save('today', { weight_kg: 81 }));
  expect(told()).toEqual(['confirmed', 'entry']);
  elsewhere('evening', { weight_kg: 78 }, 12);
  settle();
  expect(told()).toEqual(['confirmed', 'today 81']);
  elsewhere('evening', { weight_kg: 80 });
  expect(told()).toBeUndefined();
});

test('a value that broke a limit newer than the phone’s outlasts the correction of another', () => {
  const { save, told, settle, known } = phone();
  confirm(save('today', { weight_kg: 84.4, spo2: 91 }));
  known.limits = { ...DEFAULT_THRESHOLDS, spo2_min: 93 };
  settle();
  save('today', { weight_kg: 80.4 });
  expect(told()).toEqual(['confirmed', 'today 91']);
});

test('a lost cache is not taken for a deletion', () => {
  const { save, told, known } = phone();
  confirm(save('today', { weight_kg: 84.4 }));
  Object.assign(known, { history: [], isHistoryWhole: false });
  expect(told()).toEqual(['confirmed', 'today 84.4']);
});

test('a dangerous value in a refused edit is still advised on', () => {
  const { save, elsewhere, told } = phone();
  save('yesterday', { spo2: 85 }).state = 'refused';
  elsewhere('yesterday', USUAL);
  expect(told()).toEqual(['unconfirmed', 'yesterday 85']);
});

test('an item of the first release gives its advice, until it is corrected', () => {
  const { save, elsewhere, told, known } = phone();
  known.queue.push(queueItem.parse(JSON.parse(RELEASED_ITEM)));
  elsewhere('today', { weight_kg: 84.4 });
  expect(told()).toEqual(['unconfirmed', 'today 84.4']);
  save('today', { weight_kg: 80.4 });
  expect(told()).toBeUndefined();
});

test('after any corrections of a weight and its baseline, there is advice exactly if a gain is left', () => {
  const correction = fc.tuple(fc.constantFrom('today', 'yesterday'), fc.integer({ min: 78, max: 85 }));
  fc.assert(
    fc.property(fc.array(correction, { minLength: 1 }), (corrections) => {
      const { save, told } = phone();
      const truth = { yesterday: 80, today: 0 };
      for (const [id, weight_kg] of corrections) {
        save(id, { weight_kg });
        truth[id] = weight_kg;
        expect(told()).toEqual(
          truth.today - truth.yesterday >= 2 ? ['unconfirmed', `today ${truth.today}`] : undefined,
        );
      }
    }),
  );
});
