import { runTool } from '../lib/commands';

export default async function typecheck(): Promise<void> {
  await runTool('tsc', ['-b', 'core']);
  for (const project of ['backend', 'mobile', '.']) await runTool('tsc', ['-p', project, '--noEmit']);
}
