import type { Page } from '@playwright/test';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';

import type { Programme } from '../../server/src/testing/programme';
import { button } from './screens';

const USUAL = { Weight: '80', Systolic: '120', Diastolic: '75', Pulse: '70', Oxygen: '97' };
type Typed = Partial<typeof USUAL>;

export async function fillVitals(page: Page, typed: Typed = {}): Promise<void> {
  for (const [label, value] of Object.entries({ ...USUAL, ...typed })) {
    await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(value);
  }
  await page.getByRole('radio', { name: '4 – Good' }).click();
}

/** From Today, and back to it. */
export async function recordVitals(page: Page, typed: Typed = {}): Promise<void> {
  await button(page, 'Record vitals').click();
  await fillVitals(page, typed);
  await button(page, 'Save').click();
  await page.waitForURL(/\/today$/);
}

/** As the patient's assistant sees them, newest first. */
export async function storedVitals({ assistant, patient: usual }: Programme, patient = usual): Promise<VitalEntry[]> {
  return (await assistant.call<{ items: VitalEntry[] }>('GET', `/patients/${patient.patientId}/vitals`)).body.items;
}
