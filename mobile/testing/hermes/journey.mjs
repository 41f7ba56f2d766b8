// The release bundle for Android, on the Hermes VM, against the real server. It shows missing built-ins, faults of the
// release build and what reaches the native views. It is not a run on a phone: no layout, media or native code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';

import { URLS } from '../../app/urls.ts';
import { SHARED_TEXTS } from '../../locales/index.ts';
import { startDemoServer } from '../demo-server.js';
import { startPhone } from './phone.mjs';

const ACCESS = { user_id: 'HF-001', password: 'made-up-demo' };
const { auth, common, today, vitals } = Object.fromEntries(
  Object.entries(SHARED_TEXTS).map(([name, { en }]) => [name, en]),
);

const demo = startDemoServer();
let phone, session;

async function callServer(path, options) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${session?.token}` };
  return (await fetch(demo.origin + path, { headers, ...options })).json();
}

const firstOf = async (path) => (await callServer(path.replace(':own', session.account.patient_id))).items[0];
const see = (text) => phone.until(text, ({ texts }) => texts.some((shown) => shown.includes(text)));

/** Every screen whose address has parameters needs an example of them here. */
const PARAMETERS = {
  Entry: () => firstOf('/patients/:own/vitals'),
  Reminder: () => firstOf('/reminders'),
  Article: () => firstOf('/articles'),
  Call: () => firstOf('/televisits?only=open'),
  async Questionnaire() {
    const { questionnaire_id, due_date } = await firstOf('/patients/:own/questionnaires');
    return { id: questionnaire_id, date: due_date };
  },
};

function patientScreens() {
  const navigators = ['patient', 'stack'].map((name) =>
    readFileSync(new URL(`../../app/${name}.tsx`, import.meta.url)),
  );
  return [...navigators.join().matchAll(/<(Tabs|Stack)\.Screen\s+name="(\w+)"/g)]
    .map(([, navigator, name]) => ({ name, isTab: navigator === 'Tabs' }))
    .filter(({ name }) => !['PatientTabs', 'SignIn'].includes(name));
}

async function open({ name, isTab }) {
  const parameters = await PARAMETERS[name]?.();
  const address = URLS[name].replace(/:(\w+)/g, (_, key) => parameters?.[key] ?? assert.fail(`${name} needs ${key}`));
  await phone.command('emit', 'url', { url: `telehf://${address}` });
  return phone.until(
    name,
    ({ screen, labels }) => screen?.startsWith(`${isTab ? 'PatientTabs' : name}-`) && !labels.includes(common.loading),
  );
}

before(async () => {
  await demo.ready;
  session = await callServer('/auth/login', { method: 'POST', body: JSON.stringify(ACCESS) });
  phone = await startPhone(demo.origin);
  await phone.launch();
});
after(async () => {
  phone?.stop();
  await demo.stop();
});

test('a patient signs in', async () => {
  await see(auth.signIn);
  await phone.command('type', auth.userId, ACCESS.user_id);
  await phone.command('type', auth.password, ACCESS.password);
  await phone.command('press', auth.signIn);
  await see(vitals.record);
});

test('every patient screen opens, and shows something of its own', async () => {
  const seen = new Map();
  for (const screen of patientScreens()) {
    const { texts } = await open(screen);
    assert.ok(texts.length > 0 && !texts.includes(common.couldNotLoad), `${screen.name} shows ${texts}`);
    assert.equal(seen.get(texts.join()), undefined, `${screen.name} looks like another screen`);
    seen.set(texts.join(), screen.name);
    if (!screen.isTab) await phone.command('emit', 'hardwareBackPress');
  }
  assert.ok(seen.size > Object.keys(PARAMETERS).length);
});

test('a reading saved offline gives advice, and is sent once the network is back', async () => {
  const before = await firstOf('/patients/:own/vitals');
  const typed = { weight_kg: before.weight_kg, systolic: 190, diastolic: 90, pulse: 70 };
  phone.network.setOnline(false);
  const { fields } = await open({ name: 'Record' });
  const weight = fields.find(({ accessibilityLabel }) => accessibilityLabel.includes(vitals.fields.weight_kg));
  assert.equal(weight.keyboardType, 'decimal-pad');

  for (const [name, value] of Object.entries(typed)) await phone.command('type', vitals.fields[name], `${value}`);
  await phone.command('press', vitals.feelings.level4);
  await phone.command('press', common.save);
  await see(today.advice.unconfirmed);
  assert.match((await phone.command('stored')).join(), /"systolic":190/);
  assert.deepEqual(await firstOf('/patients/:own/vitals'), before);

  phone.network.setOnline(true);
  await see(today.advice.confirmed);
  const stored = await firstOf('/patients/:own/vitals');
  assert.deepEqual(stored, { ...stored, ...typed });
});
