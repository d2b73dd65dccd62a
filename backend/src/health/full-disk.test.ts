import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { command, useServers } from '../cli/testing/processes';
import { Log } from '../common/log';
import { freeBytes, MEGABYTE } from '../database/data-disk';
import { entry } from '../testing/rows';
import { onPostgres, useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';

const serve = useServers();
const newScratch = useScratch();
const embeddedTest = onPostgres ? test.skip : test;

afterEach(() => jest.restoreAllMocks());

embeddedTest('on a low disk writes get 503 and one log line, reads go on, and it recovers with room', async () => {
  await TestBackend.on(await newScratch({ LOG_LEVEL: 'silent' }), async (backend) => {
    const { owner } = await backend.couple();
    const loner = await backend.signIn();
    const logged = jest.spyOn(backend.app.get(Log), 'error');
    const outcomes = async () => [
      await owner.outcome('POST', '/changes', { changes: [change(entry(owner))] }),
      await owner.outcome('PATCH', '/households/current', { home_currency: 'JPY' }),
      await loner.outcome('POST', '/households', { name: 'Home', home_currency: 'KRW', display_name: 'Jun' }),
      await owner.outcome('GET', '/health'),
      await owner.outcome('GET', '/sync'),
      await owner.outcome('POST', '/auth/refresh', owner.tokens),
    ];
    const disk = jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 15, bsize: MEGABYTE });
    expect(await outcomes()).toEqual([...Array(4).fill('503 unavailable'), '200', '200']);
    expect(logged.mock.calls).toEqual([[expect.stringContaining('nearly full'), { free_mb: 15, needed_mb: 40 }]]);
    disk.mockRestore();
    expect(await outcomes()).toEqual(['200', '200', '201', '200', '200', '200']);
  });
});

embeddedTest('on a disk that is really full it serves reads, backs up elsewhere, stops and starts', async () => {
  const { env, folder } = await newScratch();
  const disk = (env.DATA_DIR = join(folder, 'small'));
  fs.mkdirSync(disk);
  // Mounting needs root on Linux. Elsewhere the test above stands in for this one.
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=120m', 'tmpfs', disk]).status !== 0) return;
  const filler = join(disk, 'filler');
  const fill = () => fs.appendFileSync(filler, Buffer.alloc(freeBytes(disk)));
  const backedUp = { stdout: expect.stringContaining('1 entry'), stderr: '' };
  let server;
  try {
    server = await serve(env);
    const owner = await server.owner();
    await owner.spend({ amount: '12000' });
    fill();
    await expect(owner.spend({ amount: '1000' })).rejects.toThrow('503');
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    expect(await command(env, 'backup', join(folder, 'served.backup'))).toMatchObject(backedUp);
    expect(await server.kill('SIGTERM')).toBe(0);
    expect(await command(env, 'backup', join(folder, 'stopped.backup'))).toMatchObject(backedUp);

    await server.resume();
    expect(await owner.rows('transaction')).toHaveLength(1);
    fs.rmSync(filler);
    await owner.spend({ amount: '1000' });
    expect(await owner.rows('transaction')).toHaveLength(2);
  } finally {
    await server?.kill();
    spawnSync('umount', [disk]);
  }
});
