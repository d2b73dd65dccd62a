import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { freePort, serveOnLoopback } from '../common/testing/loopback';
import { useScratch } from '../testing/scratch';
import { command, demoCommand, MAIN, refusal, useServers } from './testing/processes';

const serve = useServers();
const newScratch = useScratch();
const newKey = () => randomBytes(32).toString('base64');

describe('refuses to start, in one line', () => {
  test('when the port is in use', async () => {
    const { env } = await newScratch();
    const other = await serveOnLoopback();
    const outcome = await command({ ...env, PORT: other.port }, 'serve').finally(other.close);
    expect(outcome).toEqual(refusal(`Port ${other.port} is in use`));
  });

  test('when PostgreSQL does not answer', async () => {
    const port = await freePort();
    const DATABASE_URL = `postgres://ledger:hunter2@127.0.0.1:${port}/ledger`;
    const outcome = await command({ DATABASE_URL, LEDGER_KEY: newKey(), PORT: await freePort() });
    expect(outcome).toEqual(refusal(`Cannot use PostgreSQL at 127.0.0.1:${port}`));
    expect(outcome.stderr).not.toContain('hunter2');
  });

  test('in production without its settings', async () => {
    expect(await command({ NODE_ENV: 'production' })).toEqual(refusal('LEDGER_KEY, an https PUBLIC_URL'));
  });

  test('with the wrong key', async () => {
    const { env } = await newScratch();
    await (await serve(env)).kill('SIGTERM');
    const outcome = await command({ ...env, LEDGER_KEY: newKey(), PORT: await freePort() });
    expect(outcome).toEqual(refusal("LEDGER_KEY is not this database's key"));
  });
});

test('says at start that mail will fail and that rates are old, and serves all the same', async () => {
  const server = await serve((await newScratch({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` })).env);
  expect(await server.printed('Sign-in mail will fail.', 0)).toContain('SMTP_URL');
  expect(await server.printed('Exchange rates are from 2026-05-28.', 0)).toContain('RATES_FEED_URL');
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('on SIGTERM, answers a held poll and a write in progress, and keeps the write', async () => {
  const server = await serve((await newScratch({ LOG_LEVEL: 'info' })).env);
  const owner = await server.owner();
  const { next_since } = await owner.call('GET', '/sync');
  const row = await owner.draft('transaction', { amount: '12000' });
  const authorization = `Bearer ${(await owner.phoneSession()).tokens.access_token}`;
  // The server's "100 Continue" shows that it has the request in hand.
  const begin = async (method, path) => {
    const headers = { authorization, 'content-type': 'application/json', expect: '100-continue' };
    const pending = request(server.url + path, { method, headers });
    const answer = once(pending, 'response').then(([response]) => json(response));
    await once(pending, 'continue');
    return { pending, answer };
  };
  const poll = await begin('GET', `/sync?since=${next_since}&wait=3000`);
  const write = await begin('POST', '/changes');
  poll.pending.end();

  const stopped = server.kill('SIGTERM');
  expect(await poll.answer).toMatchObject({ changes: [] });
  write.pending.end(JSON.stringify({ changes: [{ change_id: row.id, rows: [{ entity: 'transaction', row }] }] }));
  expect(await write.answer).toMatchObject({ results: [{ status: 200 }] });
  expect(await stopped).toBe(0);

  await server.resume();
  expect(await owner.rows('transaction')).toMatchObject([{ id: row.id }]);
});

test('stops with the npm script that started it', async () => {
  const env = { ...(await newScratch()).env, PORT: await freePort(), npm_package_name: 'family-ledger' };
  const shell = spawn('/bin/sh', ['-c', '"$0" "$1" serve; exit', process.execPath, MAIN], { env });
  await once(shell.stdout, 'data');
  shell.kill('SIGTERM');
  // The output closes only when the server, which shares it, has ended too.
  await once(shell, 'close');
  await expect(fetch(`http://127.0.0.1:${env.PORT}/health`)).rejects.toThrow();
});

test('the demo has two members who can sign in, and leaves nothing behind', async () => {
  const { env, folder } = await newScratch();
  const own = { ...env, DATA_DIR: join(folder, 'unused'), SMTP_URL: `smtp://127.0.0.1:${await freePort()}` };
  const demo = await serve(own, { demoEntries: 120 });
  const tokens = Array.from(demo.output.matchAll(/#token=(\S+)/g), ([, token]) => token);
  const { owner, partner } = await demo.sampleCouple();
  const signedIn = await Promise.all(tokens.map((token) => owner.call('POST', '/auth/magic-link/verify', { token })));
  expect(signedIn.map(({ user_id }) => user_id)).toEqual([owner.userId, partner.userId]);
  expect(await partner.rows('transaction')).toHaveLength(120);

  expect(await demo.kill('SIGINT')).toBe(0);
  expect(existsSync(own.DATA_DIR)).toBe(false);
  expect(readdirSync(demo.folder).filter((name) => name.includes('demo'))).toEqual([]);
});

test('the demo refuses more than 50,000 entries', async () => {
  const result = await demoCommand({}, '--entries', '50001');
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('from 0 to 50000') });
});

test.each([
  [['bakcup', 'file'], 'Did you mean backup?'],
  [['rates', 'import'], "missing required argument 'file'"],
])('%j is explained', async (args, message) => {
  expect(await command({}, ...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
