import type { Device } from '@family-ledger/core';
import { getParser } from 'bowser';

const LONGEST_USER_AGENT = 300;
const LONGEST_NAME = 40;

export type DeviceName = Pick<Device, 'system' | 'browser'>;

const shortened = (name: string) => name.slice(0, LONGEST_NAME) || null;

/** All that is kept of a request's User-Agent. */
export function deviceName(userAgent = ''): DeviceName {
  // The phone app sends the name of its system's HTTP library.
  if (userAgent.startsWith('okhttp/')) return { system: 'Android', browser: null };
  if (userAgent.includes('CFNetwork/')) return { system: 'iOS', browser: null };
  if (!userAgent.startsWith('Mozilla/')) return { system: null, browser: null };
  const parser = getParser(userAgent.slice(0, LONGEST_USER_AGENT));
  return { system: shortened(parser.getOSName()), browser: shortened(parser.getBrowserName()) };
}
