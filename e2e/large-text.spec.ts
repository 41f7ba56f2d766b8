import { DAY } from '@telehf/domain/time';

import { expect, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, cutText, doubleTextSize, shown } from './support/screens';

const SMALL_GERMAN_PHONE = { locale: 'de-DE', viewport: { width: 360, height: 720 } };
const TABLETS = {
  kind: 'medication',
  title: 'Hydrochlorothiazidfilmtabletten',
  times: ['08:00', '20:00'],
  days: [1, 2, 3, 4, 5, 6, 7],
  start_date: '2020-01-01',
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function fitsWith(page, text) {
  await expect(shown(page, text).first()).toBeVisible();
  await checkFit(page, `large-${String(text).replace(/\W+/g, '-')}`);
}

test('the check for cut-off text finds a word that sticks out', async ({ page }) => {
  await page.setContent('<div style="width: 40px; overflow: hidden"><p>Betreuungsteam</p></div>');
  expect(await cutText(page)).toEqual(['Betreuungsteam']);
});

test('getting in, and being shut out, fit 360 px in German at double text size', async ({ openApp, programme }) => {
  const { patient, admin, clock } = programme;
  const { body } = await admin.call('POST', `/admin/accounts/${patient.id}/reset`);
  const page = await openApp(SMALL_GERMAN_PHONE);
  await doubleTextSize(page);
  await signIn(page, patient.userId, 'not the password');
  await expect(shown(page, 'Zugangsdaten nicht erkannt')).toBeInViewport();
  await fitsWith(page, 'Willkommen');

  await signIn(page, patient.userId, body.one_time_password);
  await fitsWith(page, 'Neues Passwort festlegen');
  for (const field of await page.getByLabel(/^Neues Passwort/).all()) await field.fill('ein Satz von mir');
  await button(page, 'Passwort speichern').click();
  await fitsWith(page, 'Heute ist nichts fällig.');

  await clock.advance(31 * DAY);
  await fitsWith(page, /^Ihre Anmeldung ist abgelaufen/);
  await (await admin.renew()).call('POST', `/admin/accounts/${patient.id}/deactivate`);
  await button(page, 'Anmelden').click();
  await signIn(page, patient.userId, 'ein Satz von mir');
  await fitsWith(page, /^In dieser App kann nichts mehr/);
});

test('a patient’s day fits 360 px in German at double text size, and what matters comes into view', async ({
  openAs,
  programme,
}) => {
  const patient = await programme.addPatient({ daysAgo: 2, display_name: 'Made-up Müller-Lüdenscheidt' });
  await patient.call('POST', '/vitals/batch', { items: [programme.reading({ hours_ago: 30 })] });
  await patient.call('POST', '/reminders', TABLETS);
  const page = await openAs(patient, SMALL_GERMAN_PHONE);
  await doubleTextSize(page);
  await fitsWith(page, TABLETS.title);
  await expect(shown(page, 'Tägliche Werte')).toBeInViewport();

  await openTab(page, 'Wissen');
  await fitsWith(page, 'Herzschwäche verstehen');
  await page.context().setOffline(true);
  await openTab(page, 'Heute');
  await shown(page, 'Ihr letzter Eintrag').scrollIntoViewIfNeeded();
  await button(page, 'Werte eintragen').click();
  await expect(page.getByLabel(/^Gewicht/)).toBeFocused();
  await page.keyboard.type('82,5\n120\n75\n70');
  await button(page, 'Speichern').click();
  await expect(shown(page, 'Bitte auswählen.')).toBeInViewport();
  await fitsWith(page, 'Noch nicht gespeichert');
  await checkScreen(page, 'record-large');
  await page.getByRole('radio', { name: '1 – Sehr schlecht' }).press('Space');
  await button(page, 'Speichern').click();
  await expect(shown(page, /^Ihr Wert liegt außerhalb/)).toBeInViewport();
  await fitsWith(page, '1 ausstehend');
  await openTab(page, 'Erinnern');
  await expect(shown(page, /^Ihr Wert liegt außerhalb/)).toBeInViewport();
  await button(page, 'Gelesen').click();
  await openTab(page, 'Heute');

  await button(page, /^Stand der Übertragung/).click();
  await fitsWith(page, 'Wartet');
  await button(page, 'Zurück').click();
  await button(page, /^Wöchentliche Fragen/).click();
  await fitsWith(page, 'Frage 1 von 7');
  await page.getByRole('radio', { name: 'Sogar in Ruhe' }).click();
  await button(page, 'Weiter').click();
  await expect(shown(page, 'Frage 2 von 7')).toBeInViewport();
  await page.getByRole('button', { name: 'Zurück' }).first().click();

  await openTab(page, 'Verlauf');
  await button(page, 'Messwert: Gewicht').click();
  await checkScreen(page, 'measure-large');
  await page.getByRole('radio', { name: 'Blutdruck' }).click();
  await fitsWith(page, /^Vereinbart, systolisch/);
  await button(page, /^Eintrag löschen/).click();
  await fitsWith(page, 'Diesen Eintrag löschen?');
  await button(page, 'Abbrechen').click();

  await openTab(page, 'Erinnern');
  await fitsWith(page, 'Heute um 08:00');
  await button(page, 'Neue Erinnerung').click();
  await page.getByLabel('Titel').fill('Spaziergang');
  await button(page, 'Speichern').click();
  await expect(shown(page, 'Bitte eine Uhrzeit wählen.')).toBeInViewport();
  await fitsWith(page, 'Erster Tag');
  await button(page, 'Zurück').click();
  await fitsWith(page, 'Ohne Speichern verlassen?');
  await button(page, 'Verlassen').click();

  await button(page, 'Einstellungen').click();
  await fitsWith(page, 'Sprache');
  await button(page, 'Passwort ändern').click();
  await fitsWith(page, 'Aktuelles Passwort');
});
