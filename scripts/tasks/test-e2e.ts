import { runTool } from '../lib/commands';
import build from './build';

export default async function testInBrowser(args: string[]): Promise<void> {
  await build();
  await runTool('playwright', ['test', ...args]);
}
