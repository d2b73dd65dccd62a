import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'Asia/Seoul' };

/** Stands for a public address. The browser finds it on loopback. */
export const PUBLIC_HOST = 'ledger.test';

export const SMALL_PHONE = { width: 320, height: 568 };

/** The date on a phone that has the default time zone and the real clock. */
export const today = (): string => new Date().toLocaleDateString('sv', { timeZone: PHONE.timezoneId });

export function onPath(names: string[]): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found) throw new Error(`No browser found. Put one of these on PATH: ${names.join(', ')}.`);
  return found;
}

/** The Chromium on PATH, kept from contacting its maker. */
export function launchOptions(preferred: string[] = []): LaunchOptions {
  return {
    executablePath: onPath([...preferred, ...NAMES]),
    args: [
      '--disable-gpu',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-domain-reliability',
      '--no-pings',
      `--host-resolver-rules=MAP ${PUBLIC_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
  };
}
