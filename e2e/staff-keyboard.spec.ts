import { monitoring } from '../server/src/testing/monitoring';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { comment, review, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { button, shown } from './support/screens';

const MOST_STOPS = 60;
const radio = (page, name) => page.getByRole('radio', { name });
const tab = (page, name) => page.getByRole('tab', { name });
const field = (page, name) => page.getByLabel(name).filter({ visible: true });

/** Presses Tab until the control has the focus, and expects that to show. */
async function reach(control) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++) await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function press(control, key = 'Enter') {
  await reach(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

async function type(control, text) {
  await reach(control);
  await control.page().keyboard.type(text);
}

async function signInByKeys(openApp, { userId }) {
  const page = await openApp({ viewport: DESK });
  await type(field(page, 'User ID'), userId);
  await type(field(page, /^Password$/), `${TEST_PASSWORD}\n`);
  return page;
}

test('by keyboard alone, a specialist sets a threshold and escalates, and the assistant completes the task', async ({
  openApp,
  programme,
}) => {
  const { raise, alertsOf } = monitoring(programme);
  const { patient } = programme;
  await raise(patient, { spo2: 85 });
  const colleague = await programme.addStaff('assistant', 'colleague');
  const desk = await signInByKeys(openApp, programme.specialist);
  const row = rows(desk).getByRole('button');
  await press(radio(desk, /^High/), 'Space');
  await expect(radio(desk, /^High/)).toBeChecked();
  await press(row);
  await expect(comment(desk)).toBeFocused();
  await expect(review(desk)).toHaveAccessibleName('Alert review, HF-001, Low SpO₂');
  await press(button(desk, 'Close the review'));
  await expect(row).toBeFocused();

  await press(row);
  await press(button(desk, 'Open patient'));
  await press(button(desk, 'Thresholds'));
  await type(field(desk, /^SpO₂ minimum/), '88\n');
  await expect(shown(desk, /SpO₂ minimum: from 90 to 88/)).toBeVisible();
  await press(button(desk, 'Back'));
  await press(button(desk, 'Assign'));
  await press(radio(desk, 'Test colleague'), 'Space');
  await press(button(desk, 'Save'));
  await expect(button(desk, 'Assign')).toBeFocused();
  await press(button(desk, 'Back'));
  await type(comment(desk), 'Please phone');
  await expect(button(desk, /^Escalates to Test colleague/)).toBeVisible();
  await press(button(desk, 'Escalate'));
  await expect(desk.locator(':focus')).toContainText(/^\W*No open alerts/);

  const page = await signInByKeys(openApp, colleague);
  await Promise.all([page.waitForResponse(/q=hf1/), type(field(page, 'Search by code or name'), 'hf1')]);
  await press(rows(page).getByRole('button'));
  await press(tab(page, 'Alerts'), 'Space');
  await expect(button(page.getByRole('tabpanel'), /^SpO₂ 85/)).toContainText('Escalated');
  await press(button(page, 'Back'));
  await press(tab(page, /Work list/));
  await press(button(page, /^Complete the task/));
  await type(field(page, 'What was done'), 'Measured again');
  await press(button(page, 'Complete'));
  await expect(shown(page, 'Nothing on your work list')).toBeVisible();
  expect(await alertsOf(patient)).toMatchObject([{ status: 'closed', comment: 'Measured again' }]);
});

test('by keyboard alone, an administrator enrols a patient and ends their participation', async ({
  openApp,
  programme,
}) => {
  const page = await signInByKeys(openApp, programme.admin);
  await press(button(page, 'Enrol patient'));
  await type(field(page, 'Patient code'), 'HF-200');
  await press(radio(page, 'Region B'), 'Space');
  // The same date whether the browser asks for the day or the month first.
  await type(field(page, /^Date of the specialist/), '02022024');
  for (const picker of [/^Diagnosing specialist:/, /^Assigned assistant:/]) {
    await press(button(page, picker));
    await press(page.getByRole('dialog').getByRole('radio'));
    await expect(button(page, picker)).toBeFocused();
  }
  await type(field(page, 'Discharge date'), '03032024');
  await press(button(page, 'Enrol'));
  await press(button(page, 'I have noted it'));

  await press(button(page, /^HF-200/));
  await press(button(page, 'Deactivate'));
  await press(page.getByRole('checkbox'), 'Space');
  await press(button(page, 'Deactivate'));
  await expect(button(page, /^HF-200.*Deactivated/)).toBeFocused();
});
