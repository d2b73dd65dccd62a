import { execFile } from 'node:child_process';
import { Backend } from '../../../../e2e/support/backend';
import { DEMO, MAIN } from '../../../../e2e/support/backend-process';

export { MAIN };

/** Runs a built program to its end, with only these settings. */
const runner =
  (program) =>
  (env, ...args) =>
    new Promise((resolve) => {
      execFile(process.execPath, [program, ...args], { env }, (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, stdout, stderr }),
      );
    });

export const command = runner(MAIN);
export const demoCommand = runner(DEMO);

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
