import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { freePort } from '../common/testing/loopback';

const MAIN = join(__dirname, '../../dist/main.js');

/** Runs `work` beside the built backend, in a process of its own, and kills that if `work` has not. */
export async function withProcess(scratch, work) {
  const port = await freePort();
  const child = spawn(process.execPath, [MAIN, 'serve'], { env: { ...scratch.env, PORT: String(port) } });
  const closed = once(child, 'close');
  const kill = async (signal = 'SIGKILL') => {
    child.kill(signal);
    return (await closed)[0];
  };
  let output = '';
  const running = new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text).includes('is running at') && resolve());
    closed.then(() => reject(new Error(`The backend stopped:\n${output}`)));
  });
  try {
    await running;
    return await work({ url: `http://127.0.0.1:${port}`, kill });
  } finally {
    await kill();
  }
}
