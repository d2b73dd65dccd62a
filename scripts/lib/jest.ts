import { runTool } from './commands';

/** Runs one folder's tests. PGlite loads its WebAssembly through import(), which jest allows only behind a flag. */
export const runJest = (folder: string, args: string[], env: NodeJS.ProcessEnv, { atEnd = false } = {}) =>
  runTool('jest', args, {
    cwd: folder,
    atEnd,
    env: {
      NODE_ENV: 'test',
      ...(folder === 'backend' && { NODE_OPTIONS: '--experimental-vm-modules --disable-warning=ExperimentalWarning' }),
      ...env,
    },
  });
