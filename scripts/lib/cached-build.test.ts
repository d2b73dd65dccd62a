import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildIfStale } from './cached-build';

let root: string;
const write = (name, text) => writeFileSync(join(root, 'src', name), text);
const built = () => readFileSync(join(root, 'out/app.txt'), 'utf8');
const make = jest.fn(async (folder) => {
  const source = readFileSync(join(root, 'src/app.txt'), 'utf8');
  mkdirSync(folder);
  writeFileSync(join(folder, 'app.txt'), source);
  if (source === 'broken') throw new Error('does not compile');
});
const build = (variant?) => buildIfStale({ title: 'the app', root, inputs: ['src'], output: 'out', variant, make });

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'cached-build-'));
  mkdirSync(join(root, 'src'));
  write('app.txt', 'one');
  make.mockClear();
  jest.spyOn(process.stderr, 'write').mockReturnValue(true);
});

afterEach(() => rmSync(root, { recursive: true }));

test('builds again only when a source or a setting has changed', async () => {
  await build();
  write('app.txt', 'one');
  write('app.test.ts', 'tests are not part of the build');
  await build();
  expect(make).toHaveBeenCalledTimes(1);

  write('app.txt', 'two');
  await build();
  expect(built()).toBe('two');
  await build('other settings');
  expect(make).toHaveBeenCalledTimes(3);
});

test('a failed build leaves the last good one in use', async () => {
  await build();
  write('app.txt', 'broken');
  await expect(build()).rejects.toThrow('does not compile');
  expect(built()).toBe('one');
});

test('two commands started together build once', async () => {
  await Promise.all([build(), build()]);
  expect(make).toHaveBeenCalledTimes(1);
});
