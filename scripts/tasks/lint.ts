import { runTool } from '../lib/commands';

export default async function lint(): Promise<void> {
  // The rules on promises read core's types from its build.
  await runTool('tsc', ['-b', 'core']);
  await runTool('eslint', ['.', '--max-warnings', '0']);
  await runTool('prettier', ['--check', '--log-level', 'warn', '.']);
}
