import { expect, type Page } from '@playwright/test';
import { PHONE, SMALL_PHONE } from '../support';
import { faultsOn, type Reader } from './faults';

const VIEWS = [
  { name: '390 wide', viewport: PHONE.viewport, scale: 1 },
  { name: '390 wide with 130% text', viewport: PHONE.viewport, scale: 1.3 },
  { name: '320 wide', viewport: SMALL_PHONE, scale: 1 },
];

const CONTROLS = ':is([role=button], [role=radio], [role=switch], [role=tab]):not([aria-disabled=true]):visible';
/** These only type, or lead to a screen that the walk opens by its address. */
const PASSED_BY = /^(key|pin|tab|category|home|header-back|travel-exit|settings-export)\b/;

/** Looks at screens in every view, and collects what is wrong with their text. */
export class Walker {
  /** Each fault, with the first place where it was seen. */
  private readonly found = new Map<string, string>();
  private readonly seen = new Set<string>();

  constructor(private readonly reader: Reader) {}

  get faults(): string[] {
    return [...this.found].map(([fault, place]) => `${place}: ${fault}`);
  }

  async look(page: Page, place: string): Promise<void> {
    const text = await settled(page);
    if (this.seen.has(text)) return;
    this.seen.add(text);
    for (const { name, viewport, scale } of VIEWS) {
      if (page.viewportSize()?.width !== viewport.width) await page.setViewportSize(viewport).then(() => settled(page));
      for (const fault of await faultsOn(page, this.reader, scale)) {
        if (!this.found.has(fault)) this.found.set(fault, `${place}, ${name}`);
      }
    }
  }

  async visit(page: Page, screens: [name: string, addresses: string[]][]): Promise<void> {
    for (const [name, addresses] of screens) {
      for (const address of new Set(addresses)) {
        await open(page, address);
        await this.look(page, name);
      }
    }
  }

  /** Taps one of each kind of control on the screen, and looks at the sheet, dialog or state that it brings. */
  async explore(page: Page, place: string, address: string): Promise<void> {
    await open(page, address);
    const { pathname } = new URL(page.url());
    const tapped = new Set<string>();
    for (;;) {
      const kinds = await page.locator(CONTROLS).evaluateAll((controls) =>
        controls.map((control) => {
          const { dataset, className, role, ariaLabel, textContent } = control as HTMLElement;
          const isOneOfMany = control.querySelectorAll('[dir]').length > 2;
          return (
            dataset.testid?.replace(/-[\d-]+$/, '') ??
            (isOneOfMany ? className : `${role} ${ariaLabel ?? textContent}`.replace(/\d/g, ''))
          );
        }),
      );
      const next = kinds.findIndex((kind) => !tapped.has(kind) && !PASSED_BY.test(kind));
      const kind = kinds[next];
      if (kind === undefined) return;
      tapped.add(kind);
      await page.locator(CONTROLS).nth(next).dispatchEvent('click');
      await settled(page);
      const stayed = () => new URL(page.url()).pathname === pathname;
      if (stayed()) await this.look(page, `${place} after ${kind.slice(0, 30)}`);
      await page.keyboard.press('Escape');
      if (!stayed()) await page.goBack().then(() => settled(page));
      if (!stayed() || (await page.getByRole('dialog').count()) > 0) await open(page, address);
    }
  }
}

/** Waits until fonts are in and the text has stayed the same for a few frames. Gives the text that is in front. */
const settled = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    let text = '';
    for (let quiet = 0; quiet < 4; quiet++) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const { textContent } = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
      if (text !== textContent) [text, quiet] = [textContent, 0];
    }
    return text;
  });

export async function open(page: Page, address: string): Promise<void> {
  await page.goto(address);
  await expect(page.locator(CONTROLS).first()).toBeVisible();
  await expect(page.getByTestId('crash')).toBeHidden();
  await settled(page);
}
