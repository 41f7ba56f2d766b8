import { HOUR, MINUTE } from '@telehf/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { createServer } from '../server';
import { startMailServer } from '../testing/mail-server';
import { monitoring } from '../testing/monitoring';
import { newDatabase } from '../testing/on-disk';
import { startProgramme } from '../testing/programme';
import { startSecondServer } from '../testing/second-server';

const ON_CALL = ['on-call@example.org', 'deputy@example.org'];

async function setScene(settings = {}) {
  const mail = await startMailServer();
  const programme = await startProgramme({
    settings: {
      SMTP_URL: mail.url,
      MAIL_FROM: 'TeleHF <telehf@example.org>',
      ON_CALL_EMAIL: ON_CALL.join(', '),
      PUBLIC_URL: 'https://telehf.example.org',
      LOG_LEVEL: 'silent',
      ...settings,
    },
  });
  onTestFinished(async () => {
    await programme.close();
    await mail.stop();
  });
  const status = async () => (await programme.specialist.call('GET', '/on-call-mail')).body.status;
  const subjects = () => mail.inbox.map(({ raw }) => /^Subject: (.*)$/m.exec(raw)[1].trim());
  return { programme, mail, status, subjects, ...monitoring(programme) };
}

test('a high alert that stays open is mailed once, with a count and a link and nothing about the patient', async () => {
  const { programme, mail, raise, record, wait, status } = await setScene();
  const patient = await programme.addPatient({ code: 'HF-SECRET', display_name: 'Erika Beispiel' });
  const alert = await raise(patient, { spo2: 85 });
  await wait(29 * MINUTE);
  expect(mail.inbox).toEqual([]);

  await wait(MINUTE);
  await record(patient, { spo2: 84 });
  await wait(HOUR);
  expect(mail.inbox.map(({ to }) => to)).toEqual([ON_CALL]);
  const [{ raw }] = mail.inbox;
  const body = raw.slice(raw.indexOf('\r\n\r\n'));
  expect(body).toContain('1 high alert has been open for 30 min');
  expect(body).toContain('https://telehf.example.org/app/');
  expect(body).not.toMatch(/85|spo2/i);
  for (const secret of ['HF-SECRET', 'Beispiel', patient.patientId, alert.id]) expect(raw).not.toContain(secret);
  expect(await status()).toBe('working');
});

test('low and handled alerts are not mailed, and one that turns high waits from then', async () => {
  const { programme, mail, raise, record, act, wait } = await setScene();
  await raise(programme.patient, { systolic: 170 });
  await act(await raise(await programme.addPatient(), { spo2: 85 }), 'acknowledge');
  await act(await raise(await programme.addPatient(), { spo2: 85 }), 'escalate');
  await wait(HOUR);
  await record(programme.patient, { systolic: 190 });
  await wait(29 * MINUTE);
  expect(mail.inbox).toEqual([]);
  await wait(MINUTE);
  expect(mail.inbox).toHaveLength(1);
});

test('alerts that fall due minute after minute are gathered', async () => {
  const { programme, raise, wait, subjects } = await setScene();
  for (let minute = 0; minute < 40; minute++) {
    if (minute < 6) await raise(await programme.addPatient(), { spo2: 85 });
    await wait(MINUTE);
  }
  expect(subjects()).toEqual([
    'TeleHF: 1 high alert has not been handled',
    'TeleHF: 5 high alerts have not been handled',
  ]);
});

test('a mail server that is down shows before any alert needs it, and the mail follows when it is back', async () => {
  const { programme, mail, raise, wait, status, subjects } = await setScene();
  await mail.stop();
  await wait(MINUTE);
  expect(await status()).toBe('failing');

  await raise(programme.patient, { spo2: 85, systolic: 190 });
  await wait(HOUR);
  await mail.start();
  await wait(MINUTE);
  expect(subjects()).toEqual(['TeleHF: 2 high alerts have not been handled']);
  expect(await status()).toBe('working');
});

test('a refused recipient counts as failing until a mail gets through, though the server answers', async () => {
  const { programme, mail, raise, wait, status } = await setScene({ ON_CALL_EMAIL: ON_CALL[0] });
  mail.refusedRecipients.add(ON_CALL[0]);
  await raise(programme.patient, { spo2: 85 });
  await wait(HOUR);
  await wait(HOUR);
  expect([await status(), mail.inbox.length]).toEqual(['failing', 0]);
  mail.refusedRecipients.clear();
  await wait(MINUTE);
  expect([await status(), mail.inbox.length]).toEqual(['working', 1]);
});

test('a restart mails nothing again', async () => {
  const { programme, mail, raise, wait } = await setScene(await newDatabase());
  await raise(programme.patient, { spo2: 85 });
  await wait(HOUR);
  await programme.app.close();
  const restarted = await createServer(programme.config, { clock: programme.clock });
  await programme.clock.advance(HOUR);
  await restarted.app.close();
  expect(mail.inbox).toHaveLength(1);
});

test('two servers that look at the same moment send one mail', async ({ skip }) => {
  const { programme, mail, raise } = await setScene();
  skip(programme.store.dialect !== 'postgres');
  const second = await startSecondServer(programme);
  await raise(programme.patient, { spo2: 85, systolic: 190 });
  await Promise.all([HOUR, 0, 0, 0].map((duration) => programme.clock.advance(duration)));
  await second.app.close();
  expect(mail.inbox).toHaveLength(1);
});

test('without a mail server, the dashboard is told so', async () => {
  expect(await (await setScene({ SMTP_URL: '' })).status()).toBe('not_set');
});

test.for([
  [{ SMTP_URL: 'mail.example.org:587' }, 'SMTP_URL'],
  [{ SMTP_URL: 'https://user:hunter2@mail.example.org' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://mail.example.org', ON_CALL_EMAIL: '' }, 'ON_CALL_EMAIL'],
  [{ ON_CALL_EMAIL: 'on call' }, 'ON_CALL_EMAIL'],
  [{ MAIL_FROM: 'TeleHF' }, 'MAIL_FROM'],
  [{ UNATTENDED_MINUTES: '0' }, 'UNATTENDED_MINUTES'],
  [{ PUBLIC_URL: 'telehf.example.org' }, 'PUBLIC_URL'],
])('the start is refused with %j', ([settings, name]) => {
  const read = () => readConfig({ ON_CALL_EMAIL: ON_CALL[0], ...settings });
  expect(read).toThrow(`Invalid setting ${name}`);
  expect(read).not.toThrow('hunter2');
});
