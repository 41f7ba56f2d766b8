import type { BrowserContext } from '@playwright/test';

/**
 * A test clicks faster than anyone reads, which in one spot the app takes for a double tap. This dates each click a
 * second later than the one before, so that nothing has to wait. A click with `clickCount: 2` keeps its true distance.
 */
export async function clickAtHumanPace(context: BrowserContext): Promise<void> {
  await context.addInitScript(`{
    let pauses = 0;
    addEventListener('click', (event) => {
      if (event.detail < 2) pauses += 1000;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + pauses });
    }, true);
  }`);
}
