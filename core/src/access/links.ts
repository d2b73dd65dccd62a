import { INVITE_LENGTH } from '../entities/household';

/** What a link asks for. `server` is an origin, and null when a link under the app's scheme names none. */
export type AccessLink =
  | { kind: 'sign-in'; token: string; server: string | null }
  | { kind: 'invitation'; code: string; server: string | null };

const APP_SCHEME = 'familyledger://';
// ASCII only and with no user name, so that the host a member is shown cannot pass for another.
const HOST = String.raw`(?:[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63}){0,10}|\[[0-9a-f:]{2,45}\])(?::\d{1,5})?`;
const ADDRESS = new RegExp(`^(https?://)?(${HOST})/?$`, 'i');
const LINK = new RegExp(
  String.raw`(?:(https?://${HOST})/|${APP_SCHEME})(sign-in/?#token|join/?#code)=([\w-]+)(?:&server=([\w%.-]+))?`,
  'i',
);

// The secret rides in the fragment, which a browser never sends: a mail scanner that opens the link spends nothing.
const pathOf = (link: AccessLink) =>
  link.kind === 'sign-in' ? `sign-in#token=${link.token}` : `join#code=${link.code}`;

export const webLink = (link: AccessLink & { server: string }): string => `${link.server}/${pathOf(link)}`;

export const appLink = (link: AccessLink): string =>
  `${APP_SCHEME}${pathOf(link)}${link.server ? `&server=${encodeURIComponent(link.server)}` : ''}`;

/** The origin of a typed address, which is https unless it says otherwise. Null when it is no address. */
export function readServerAddress(typed: string): string | null {
  const [, scheme = 'https://', host] = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!host) return null;
  return scheme + host.replace(scheme === 'https://' ? /:443$/ : /:80$/, '');
}

export const hostOf = (server: string): string => server.replace(/^https?:\/\//, '');

/** The first link in a text, which may be a whole message. Null when it has none, or a damaged one. */
export function readLink(text: string): AccessLink | null {
  const [, origin, path, secret, named] = LINK.exec(text) ?? [];
  if (!path || !secret) return null;
  const address = origin ?? named?.replace(/%(2F|3A|5B|5D)/gi, decodeURIComponent);
  const server = address ? readServerAddress(address) : null;
  if (address && !server) return null;
  if (path.toLowerCase().startsWith('sign-in')) return { kind: 'sign-in', token: secret, server };
  return secret.length === INVITE_LENGTH ? { kind: 'invitation', code: secret.toUpperCase(), server } : null;
}
