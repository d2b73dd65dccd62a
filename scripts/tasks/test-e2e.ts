import { runTool } from '../lib/commands';
import { buildForTests } from './build';

export default async function testInBrowser(args: string[]): Promise<void> {
  await buildForTests();
  await runTool('playwright', ['test', ...args]);
}
