import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { useBackend } from '../testing/test-backend';

const backend = useBackend({ PUBLIC_URL: 'https://ledger.example.com' });
const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';

beforeAll(() => {
  const { WEB_DIR } = backend.scratch.env;
  mkdirSync(WEB_DIR);
  const files = { 'index.html': PAGE, [SCRIPT]: 'run();'.repeat(500), 'service-worker.js': '', '.build.json': '{}' };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(WEB_DIR, name), content);
});

const get = (path, accept = '*/*') => backend.anonymous.request('GET', path, undefined, { accept });

test.each([
  ['/', '*/*'],
  ['/sign-in', '*/*'],
  ['/travel/trip/1/add', 'text/html'],
])('%s is the app, checked afresh each time', async (path, accept) => {
  const { body, headers } = await get(path, accept);
  expect([body, headers.get('cache-control')]).toEqual([PAGE, 'no-cache']);
});

test('only a file with a hash in its name is cached for a year, and text is compressed', async () => {
  const { headers } = await get(`/${SCRIPT}`);
  expect(headers.get('cache-control')).toBe('public,max-age=31536000,immutable');
  expect(headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
  expect((await get('/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each(['/index-gone.js', '/.build.json', '/..%2fdata%2fdatabase.lock', '/%E0%A4%A'])(
  '%s is a JSON 404',
  async (path) => {
    expect((await get(path)).body).toMatchObject({ status: 404, code: 'not_found' });
  },
);

test('pages may load and reach only this server', async () => {
  const { headers } = await get('/');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('strict-transport-security')).toContain('max-age');
});

test.each([
  ['broken JSON', '/auth/refresh', '{"refresh_token":', '400 bad_request'],
  ['a list', '/auth/refresh', '[]', '400 bad_request'],
  ['no body', '/auth/refresh', undefined, '400 bad_request'],
  ['a field of the wrong type', '/auth/refresh', { refresh_token: ['a'] }, '400 bad_request'],
  ['deep nesting', '/auth/refresh', `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, '400 bad_request'],
  ['over 16 kB', '/auth/refresh', { refresh_token: 'a'.repeat(16 * 1024) }, '413 too_large'],
  ['over 8 MB of changes', '/changes', { changes: ['a'.repeat(8 * 2 ** 20)] }, '413 too_large'],
])('a body with %s is refused', async (_, path, body, outcome) => {
  expect(await (await backend.signIn()).outcome('POST', path, body)).toBe(outcome);
});
