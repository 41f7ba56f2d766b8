import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** After one lost request. The first gives way to the second as soon as another request is answered. */
export const NO_ANSWER = /You are offline|The connection was lost, and is back/;

async function savePicture(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}

/** Checks the screen as it stands against WCAG 2.2 AA. With SCREENSHOTS set to a folder, also saves a picture. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await savePicture(page, name);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  expect(findings, `Accessibility of ${name}`).toEqual([]);
}

/** Screens further back in the stack stay in the page, so a text is looked for among what can be seen. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Whether a reload, or closing the tab, would get the browser's question. */
export function asksBeforeUnloading(page: Page): Promise<boolean> {
  return page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
}

/** As a reader does who sets their browser's text size to 200%. */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
}

/** Runs in the page. Words that stick out sideways from any box around them, other than one that scrolls that way. */
function findCutText(): string[] {
  function sticksOut(word: DOMRect, box: Element | null): boolean {
    if (!box || getComputedStyle(box).overflowX === 'auto') return false;
    const { left, right, width } = box.getBoundingClientRect();
    return (width > 0 && (word.left < left - 1 || word.right > right + 1)) || sticksOut(word, box.parentElement);
  }

  const cut: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (!text.parentElement?.checkVisibility()) continue;
    for (const { 0: word, index } of text.textContent?.matchAll(/\S+/g) ?? []) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (sticksOut(range.getBoundingClientRect(), text.parentElement)) cut.push(word);
    }
  }
  return cut;
}

export function cutText(page: Page): Promise<string[]> {
  return page.evaluate(findCutText);
}

/** Checks that no text, down to the end of the page, is cut off sideways. Also saves a picture, as `checkScreen` does. */
export async function checkFit(page: Page, name: string): Promise<void> {
  await savePicture(page, name);
  await expect.poll(() => cutText(page), { message: `Text cut off on ${name}` }).toEqual([]);
}
