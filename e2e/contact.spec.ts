import { DESK, expect, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

test('a patient asks for a call offline, and confirms the instruction that follows', async ({ openAs, programme }) => {
  const { patient, assistant } = programme;
  const tasks = async () => (await assistant.call('GET', '/tasks')).body.items;
  const phone = await openAs(patient);
  const desk = await openAs(assistant, { viewport: DESK });
  await expect(shown(phone, 'Nothing due today')).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, /^Please call me/).click();
  await expect(shown(phone, /^This is not for emergencies/)).toBeVisible();
  await phone.getByLabel('What is it about?').fill('My ankles are swollen');
  await checkScreen(phone, 'call-request');
  await button(phone, 'Ask for a call').dblclick();
  await expect(shown(phone, 'Your request has not arrived yet')).toBeVisible();
  await checkScreen(phone, 'call-request-waiting');
  expect(await tasks()).toEqual([]);

  await phone.context().setOffline(false);
  await expect(shown(phone, 'Your request has arrived')).toBeVisible();
  await expect(shown(desk, 'A new task is on your work list')).toBeVisible();
  expect(await tasks()).toMatchObject([{ kind: 'call_request', text: 'My ankles are swollen' }]);

  await desk.goto(`staff/patient/${patient.patientId}`);
  await button(desk, 'Send an instruction').click();
  await button(desk, 'Send').click();
  const field = desk.getByRole('textbox', { name: 'Instruction' });
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await field.fill('Put your feet up, and weigh yourself again tomorrow.');
  await checkScreen(desk, 'instruction-dialog');
  await desk.route(
    '**/instructions',
    (route) => (route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue()),
    { times: 1 },
  );
  await button(desk, 'Send').click();
  await expect(desk.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(desk, 'Send').click();
  await expect(shown(desk, /^Delivered, not read/).first()).toBeVisible();
  await checkScreen(desk, 'instruction-delivered');
  await expect(shown(phone, /^Put your feet up/)).toHaveCount(1);
  await checkScreen(phone, 'instruction-today');

  const large = await openAs(patient, { locale: 'de-DE', viewport: { width: 360, height: 720 }, colorScheme: 'dark' });
  await doubleTextSize(large);
  await expect(button(large, 'Ich habe es gelesen')).toBeVisible();
  await checkFit(large, 'instruction-large');

  await button(phone, 'I have read this').click();
  await expect(shown(desk, /^Read · /).first()).toBeVisible();
  await expect(shown(large, /^Put your feet up/)).toHaveCount(0);
  await assistant.call('POST', `/tasks/${(await tasks())[0].id}/complete`, { comment: 'Phoned' });
  await expect(shown(phone, 'Your request has been dealt with')).toBeVisible();
});
