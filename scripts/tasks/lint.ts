import { runTool } from '../lib/commands';

export default async function lint(): Promise<void> {
  await runTool('eslint', ['.', '--max-warnings', '0']);
  await runTool('prettier', ['--check', '--log-level', 'warn', '.']);
}
