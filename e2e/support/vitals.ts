import type { Page } from '@playwright/test';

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
