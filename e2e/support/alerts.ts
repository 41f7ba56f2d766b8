import type { Locator, Page } from '@playwright/test';

import type { Programme, TestPatient } from '../../server/src/testing/programme';

const DAYS_OF_HISTORY = 30;

/** A phone's cards, or a desk's table. */
export function rows(page: Page): Locator {
  return page.getByRole('listitem').or(page.getByRole('rowgroup').getByRole('row')).filter({ visible: true });
}

export function review(page: Page): Locator {
  return page.getByRole('region', { name: 'Alert review' });
}

export function comment(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Comment|Kommentar)$/ });
}

/** A made-up patient with a month of ordinary readings, and then one with `today`'s values. */
export async function addWithHistory(
  { addPatient, reading }: Programme,
  code: string,
  display_name: string,
  today: Record<string, number> = {},
): Promise<TestPatient> {
  const patient = await addPatient({ code, display_name, daysAgo: DAYS_OF_HISTORY, phone: '+49 30 23125 111' });
  const history = Array.from({ length: DAYS_OF_HISTORY }, (_, index) => {
    const daysAgo = DAYS_OF_HISTORY - index;
    const wobble = (daysAgo * 7) % 5;
    return reading({
      hours_ago: daysAgo * 24 + 1,
      weight_kg: 80 + (daysAgo === 2 ? 0 : wobble / 10 + 0.1),
      systolic: 116 + 3 * wobble,
      pulse: 66 + 2 * wobble,
    });
  });
  await patient.call('POST', '/vitals/batch', { items: [...history, reading({ hours_ago: 1, ...today })] });
  return patient;
}
