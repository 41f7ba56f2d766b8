import type { Page } from '@playwright/test';

/**
 * Does to the page what Chrome's translator does, now and whenever text appears: each text node leaves the page, and
 * two nested `font` elements take its place. Its language is capital letters. A string, so that no build step rewrites it.
 */
export async function translatePage(page: Page): Promise<void> {
  await page.evaluate(`{
    const font = (content) => {
      const element = document.createElement('font');
      element.style.verticalAlign = 'inherit';
      element.append(content);
      return element;
    };
    const translate = () => {
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const texts = [];
      while (walker.nextNode()) texts.push(walker.currentNode);
      for (const text of texts) {
        const isExempt = text.parentElement.closest('font, script, style, textarea, .notranslate, [translate=no]');
        if (!isExempt && text.data.trim()) text.replaceWith(font(font(text.data.toUpperCase())));
      }
    };
    translate();
    new MutationObserver(translate).observe(document.body, { subtree: true, childList: true, characterData: true });
  }`);
}
