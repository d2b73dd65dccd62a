import type { BrowserContext, Page } from '@playwright/test';

/** For `prepare`: keeps every text that the page ever holds, however briefly. */
export const recordText = (context: BrowserContext) =>
  context.addInitScript(() => {
    const seen = new Set<string>();
    Object.assign(window, { seen });
    const note = () => seen.add(document.getElementById('root')?.textContent ?? '');
    new MutationObserver(note).observe(document, { subtree: true, childList: true, characterData: true });
  });

export const everShown = (page: Page): Promise<string> =>
  page.evaluate(() => [...(Reflect.get(window, 'seen') as Set<string>)].join('\n'));
