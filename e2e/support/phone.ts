import type { Browser, BrowserContext, BrowserContextOptions, Page, Request, Route } from '@playwright/test';
import type { Backend } from './backend';
import { PHONE } from './browser';
import { Client } from './client';

export interface PhoneOptions extends BrowserContextOptions {
  /** The screen to open. */
  path?: string;
  /** Starts the phone's clock at this moment. It runs on from there, and `page.clock` moves it. */
  now?: string | Date;
  /** The device's preferred languages, when `locale` alone will not do. */
  languages?: string[];
  /** Choices made on an earlier run, such as `{ language: 'ja', theme: 'dark' }`. */
  preferences?: Record<string, unknown>;
  /** Runs before the app's first load: the place for routes and init scripts. */
  prepare?(context: BrowserContext): Promise<unknown>;
}

const API_PATH = /^\/(auth|changes|households|imports|inbox|me|rates|sync|transactions)(\/|$)/;
const isAppFile = (url: URL) => !API_PATH.test(url.pathname);
const serveAppFile = (route: Route) =>
  route
    .fetch()
    .then(
      (response) => route.fulfill({ response }),
      () => route.abort(),
    )
    // Going back online takes over the requests that are still under way.
    .catch(() => undefined);

/** The app in a browser context of its own. */
export class Phone {
  /** Uncaught errors, broken security policies and requests to other hosts. A test must end with none. */
  readonly faults: string[] = [];
  private readonly inFlight = new Set<Request>();

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    url: string,
  ) {
    context.on('weberror', (error) => this.faults.push(`Uncaught: ${error.error().stack ?? error.error().message}`));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) this.faults.push(message.text());
    });
    context.on('request', (request) => {
      this.inFlight.add(request);
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== url) this.faults.push(`Request to another host: ${request.url()}`);
    });
    context.on('requestfinished', (request) => this.inFlight.delete(request));
    context.on('requestfailed', (request) => this.inFlight.delete(request));
    page.on('domcontentloaded', () => this.inFlight.clear());
  }

  /** Signed in as a client, or signed out when given a backend. */
  static async open(browser: Browser, who: Client | Pick<Backend, 'url'>, options: PhoneOptions = {}): Promise<Phone> {
    const { path = '/', now, languages, preferences, prepare, ...contextOptions } = options;
    const { url } = who instanceof Client ? who.backend : who;
    const stored = {
      ...(who instanceof Client && { 'session.v1': await who.phoneSession() }),
      ...(preferences && { preferences: { state: preferences, version: 0 } }),
    };
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
    const context = await browser.newContext({
      ...PHONE,
      ...(languages && { locale: languages[0] }),
      baseURL: url,
      // Routes do not see what a service worker fetches.
      serviceWorkers: 'block',
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
      ...contextOptions,
    });
    if (now) await context.clock.install({ time: now });
    if (languages)
      await context.addInitScript(
        `Object.defineProperty(navigator, 'languages', { get: () => ${JSON.stringify(languages)}, configurable: true })`,
      );
    await prepare?.(context);
    const phone = new Phone(context, await context.newPage(), url);
    await phone.page.goto(path);
    return phone;
  }

  /** Cuts the network. The app's own files still load, as they do on a phone, so the page can be reloaded. */
  async setOffline(offline: boolean): Promise<void> {
    await this.context.unroute(isAppFile, serveAppFile);
    if (offline) await this.context.route(isAppFile, serveAppFile);
    await this.context.setOffline(offline);
    // A poll that the backend is holding could still bring news.
    const deadline = Date.now() + 5000;
    while (offline && this.inFlight.size > 0 && Date.now() < deadline)
      await new Promise((wake) => setTimeout(wake, 50));
  }

  async setForeground(visible: boolean): Promise<void> {
    await this.page.evaluate((visible) => {
      Object.defineProperty(document, 'visibilityState', { value: visible ? 'visible' : 'hidden', configurable: true });
      Object.defineProperty(document, 'hidden', { value: !visible, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visible);
  }

  async close(): Promise<void> {
    await this.context.unrouteAll({ behavior: 'ignoreErrors' });
    await this.context.close();
  }
}
