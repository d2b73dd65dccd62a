import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { Backend } from '../../../../e2e/support/backend';

export const MAIN = join(__dirname, '../../../dist/main.js');

/** Runs the built command to its end, with only these settings. */
export const command = (env, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [MAIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });

/** A failure whose whole output is one line, with no stack trace. */
export const refusal = (message) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${message}.*\\n$`)),
});

/** Starts built backends, which are stopped after each test. */
export function useServers() {
  const started = [];
  afterEach(() => Promise.all(started.splice(0).map((server) => server.stop())));
  return async (env, options = {}): Promise<Backend> =>
    started[started.push(await Backend.start({ rates: 'starter', env, ...options })) - 1];
}
